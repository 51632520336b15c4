/**
 * Model-written: everyday words beyond the starter vocabulary that the spelling rules read correctly. Being listed keeps
 * a word from being marked as a guess or taken for a typing slip, and lets compounds be split at it.
 */
export const EVERYDAY_WORDS = `
  aal aan aas achttien al alles als altijd ander angst antwoord as baal baan bah balk bar barst bas beet beetje begin
  beide ben beneden best beter beuk beurt bidden bieden bier biet binnen bitter blaar blank bleek blijven blind bloed
  bloot blussen bod bodem boel boen bok bol bom bon bont boor bout boven braaf braden branden breed breien breken
  brengen brok brommen bron brullen bui buigen buil bult buren buurt cirkel cola dal dam dan dank darm dat deel den
  denken dertien dertig deuk deze die dief dij dijk dik dip doen dof dol dom donder door doorn dragen dreun drijven
  droef druk drukken duidelijk duizend duur duwen echt eens eer eerst eigen eik eind elk en enkel erg even fel fier fijn
  fit flauw flink fluisteren fop fors frons gaaf gaan gaar gal gast gek geluid geluk gelukkig geur gezellig gezicht
  gezond gids gier gieten gif gillen gisteren glijden glimmen gloed goed gom goot graag graat graf grappig grens griep
  grijpen groet grof gul gunst haag haard haast halen hangen haver hebben heel heen heer hees hei helft helpen hem hemel
  hen heup hiel hij hijgen hoe hof hollen honderd hoop horen houden huid hulp hun huppelen huur idee iets ijzer ik in
  inkt is jacht juist juk kaak kade kalm kamp kant kap kas keer kei kennen kerst keus kiel kier kiezen kil klaar klacht
  klank kleden kleed klem kleren kleur kleuter kleven klik klont kloppen klos klus knal knap knecht kneden knijpen
  knippen knol knuffelen koel koets kogel kolen komen koor koord koorts kopen korst kort kost kou kous kraken kramp
  krans kras krat kreeft krijgen krom kruid kruik kruimel kuit kunnen kunst kust kwaad kwijt laan lade laden lak last
  lat laten leer leggen lenen lente leren leuk leven lichaam liegen lier liggen lijken lijst likken links list loket
  long lont lood loon los lot lui luis luisteren lus lust maal maand maar maat macht mag mager makkelijk mal mank mantel
  mars mast mee melken mens merel merk met meten middag midden mijn min mix moed moeilijk moer moeten mok mop morgen
  morsen mossel mot muil naad naast nar nauw negentien nemen nier niezen nippen nodig noemen nok nood nooit noord nut
  oever of onder ons ook oost orgel os paar pakken pakket paling pand pas passen pech pees pek perk pers pest piek piep
  pier pijp pikken plaat plaats plagen plakken plat plek ploeg plons plukken plus poel poep pol pols pond poos praten
  prei pret prijs proberen proef proeven prop puin pul pup raad raak raar rad raden rand rap ras rasp recht rechts
  redden ree rek rest rib rijk rijp rillen rit roep roepen roeren roest roet rollen rommel romp rot ruggen ruilen ruim
  ruimen rund rust ruzie scheppen scherp scheur schieten schil schim schoot schoppen schot schrik schub schudden sein
  set sik sis slaan slaap slap slecht slepen slijm slik slok sluis sluiten smaak smal smelten snappen snee snik snoer
  snoet snurken soes som soms soort spaak spar spat speer spel spelt spier spijt spit spoel spreken sprong spul staaf
  staan staf stang stank stap stappen steeg steek steil stek stel sterk steun stier stinken stoer stoet stoffer stom
  stoom stoot stout straal straf strak streng stro stroom stuk sturen suf taai tachtig tal tam tap teek teer tegel tegen
  teil tel terug test tillen tip tocht toe toen toet toon top tor tot traag trekken troep troon tros trots trouw tube
  tussen twaalf twintig uur vaak vacht vak val van vangen vat vechten vee veeg veertien veertig veilig veld ver verder
  verdriet vergeten verhaal vers vet vieren vijftien vijftig vijl vinden vink vissen vlak vliegen vlo vlok vlug voelen
  voer volgen voor vorm vorst vraag vracht vragen vrij vroeg vrolijk vrucht vullen waaien wacht wachten wakker wal wand
  wanneer was wat weer wees weet weinig wel wens werk werken west wet weten wiek wier wijd wijk wijn wil wild willen
  winnen wippen wis woest wond wonen worden wrak zaaien zaak zagen zakken zat zeer zeggen zeker zestien zestig zet
  zetten zeug zeventien zicht zien zij zijn zin zit zomaar zonder zoon zorg zucht zuid zuigen zwak zweep zweven zwijn
`;
