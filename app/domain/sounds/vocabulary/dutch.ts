/** Model-written. Grades and marks are explained in index.ts. */
export const DUTCH = [
  `
  aai aap appel arm auto baby bad bal ballon banaan bank bed been beer beker bel bij blauw bloem blok boek boom boot
  bord boter+ham broek brood buik buiten bus dag deken deur doei doek doos dop douche drinken duim eend ei eten fiets
  fles geel geit gras groen haan haar hand hap heet hoed hond hoofd huis ijs ijsje jas jongen kaas kam kast kat kijken
  kind kip klok knie knuffel koe koek koekje konijn kop koud kus kussen lachen lamp leeuw lepel lopen luier maan mama
  meisje melk mes mond muis muts nat nee neus olifant oma oog oor opa paard pan pap papa peer pen pet poes pop puzzel
  raam regen rood sap schaap schep schoen schommel sjaal slab slapen snoep soep sok speen spelen ster stoel stop tafel
  tand tas teen thee tong trap trein trui tuin varken vies vinger vis vlieg+tuig vlinder voet vogel vork warm wassen
  water weg wip zand zeep zingen zitten zon
  `,
  `
  aaien aard+appel aard+bei acht baard bad+kamer bak bakker bang beest berg bes bezem bijten bil blad blazen blij boer
  boerderij boos bos boter brand+weer bril broer brug cadeau cake chips chocola clown dak dansen das dicht dier dino
  doel dokter donker dorst draai draaien draak drie droog droom drop druif duif duw eek+hoorn één egel emmer ezel fee
  feest film fluit foto friet fruit gat gieter giraf gitaar glas glij+baan gooi gooien gordijn groot haai haas hallo
  hamer hand+doek hart hek heks helm hert hoek hoest hoi hok honger honing hoog huilen hut jam jarig juf jurk kaars
  kaart kabouter kamer kapot kar kasteel keel kers ketting keuken kikker kin kiwi klap klei klein klimmen knip knoop
  koffer koffie koken kom komkommer koning kooi kraan krant krijt krokodil kroon kuiken kusje kwast laars ladder lam
  lang leeg lezen licht lied lief lijm limonade lip lolly lucht maken man mand mat meloen mier molen mooi motor mug muur
  muziek nacht nagel nek nest nieuw noot oranje oven paars pad pak pannen+koek papier paraplu patat pijn pinda+kaas
  piraat pizza plant plas pleister poesje politie poot pot prinses pyjama raket rennen rijden rijst ring rits roer rok
  rond roos roze rozijn rug rups schaar schip school schrijven sla slak slang sleutel slof sneeuw sneeuw+pop speel+goed
  speel+tuin spiegel spin spook springen staart steen step stift stok straat strand suiker taart tak tanden+borstel
  tekenen telefoon tent tien tijger toetje tomaat toren touw tractor trommel twee uil vallen vast veer verf vier vijf
  visje vla vlag vlees vlieg voet+bal vol vos vracht+wagen vuur wagen wang want wei wiel wind winkel wit wolf wolk worst
  wortel yoghurt zacht zak zand+bak zebra zee zes ziek zoen zus zwaai zwaaien zwart zwem+bad zwemmen
  `,
  `
  aan+recht aarde agent ambulance ananas anker appel+moes appel+sap applaus arm+band avond baas bad+jas bad+pak bakken
  balkon band beek behang bever bezoek big bijl blaffen blik bliksem bloem+kool bocht boef boei boog boon borst borstel
  bot bouwen brand brief broccoli brom+fiets bruid bruin buis bureau buur+man cavia cent champignon chauffeur chef
  chimpansee chocolade+melk choco+pasta cijfer circus citroen computer crèche deeg deksel diep ding doel+punt dolfijn
  dool+hof doosje dorp douche+kop draad drie+hoek druppel duiken duin dun duplo dweil eikel ei+land elf elle+boog engel
  envelop erwt fabriek fakkel familie fazant feest+muts fiets+bel fiets+pad file flamingo flat fontein fornuis fout
  framboos fris gang gans gapen garage geeuw gehakt geheim geld geven gewei giechelen gil gips glad goal golf gorilla
  goud graaf+machine graan grap graven grijs groei groeien groente grond grot gum gym haak hagel hagel+slag hak hal hals
  ham hamster hand+schoen hard hark harp haven heg helikopter hemd hengel herfst heuvel hijs+kraan hik hoef hoepel hol
  hooi hoorn horloge hout iglo ijs+beer jaar jagen jager jasje jeep jeuk jojo jong judo juichen juli jungle juni juweel
  kaal kabel kachel kalf kalkoen kameel kamp+vuur kan kanarie kangoeroe kano kapper kap+stok kassa kastanje kauwen kegel
  kelder kerk kerst+boom ketel kever kies kieuw kippen+hok kist klas klomp klop kluif knikker knoei knoeien knop
  koel+kast kok koningin kool kraag kraai kraal krab kring kruipen kruis kruk krul kuif kuil kurk kwal laag laat laken
  lama land lap lawaai lek les letter lift lijn liniaal lint loeien loep lucifer luid luik luisteren lunch maag maaien
  macaroni magneet mais mandarijn mango markt masker matras matroos meel meer mees meester meeuw mist modder moe moeder
  mol monster mos mosterd mouw muisje munt mus naald naam nagel+lak navel neef negen net neus+hoorn nicht nies
  nijl+paard noten+kraker nul nummer olie+bol onweer ooievaar oom oor+bel otter oud paal padden+stoel paleis panda
  pantoffel papegaai paprika park pasta pauw peper peper+noot perzik piano pijl pil piloot pinda pinguïn pink pit plak
  plank plein pluim poeder poetsen pomp pompoen pony poort poppen+huis post post+bode pot+lood prik prins pruik pruim
  pudding punt puppy put raaf race radijs radio rat reep regen+boog regen+jas reiger reis rekenen rem reus riem rietje
  rij rijm rivier robot roeien rol rol+stoel rook room rots rug+zak ruiken ruit saai salade salto sandaal saus schaal
  schaats schaduw schat schelp schijf schilder schild+pad schoon schoor+steen schort schouder schreeuw schrift schroef
  schuim schuiven schuur shampoo sheriff shirt short show sinaas+appel Sinterklaas sip sirene siroop sjoel+bak sjoelen
  sjouwen skelter ski slaap+zak slag+room slee slim slinger sloot slot slurf smeren snavel sneeuw+bal snel snijden snor
  snuit sop spaar+pot spaghetti spek speld spijker spinazie spons spoor sport spreeuw sprookje spuit stad stal stam
  stamp station steel stekker stem stempel stil stip stoep stof stof+zuiger stop+licht storm streep strik stroop struik
  stuur taal tablet tang tante taxi tekening televisie tellen tennis thuis tijd tik toeter tol ton tosti toveren traan
  tram trampoline trompet tulp tunnel ui vaas vader vakantie vals varen veel vel verjaar+dag vest veter vijver vin viool
  vlaai vlam vlecht vleer+muis vlek vleugel vlieger vloer vlot vouwen vriend vrouw vuil vuist vulkaan wafel wal+vis
  wandelen was+handje was+machine web weeg+schaal week wekker wenk+brauw wereld wesp wieg wijs wijzen winter wip+kip wol
  woord worm wrijven zaad zaag zaal zadel zak+doek zak+lamp zalf zeef zee+hond zee+leeuw zee+ster zeil zeven zieken+huis
  zoeken zoet zolder zomer zonne+bloem zonne+bril zool zout zuster zuur zwaan zwaar zwaard zwaluw zweet zwem+broek
  `,
  `
  af daar dit gauw half hier ja jij jou jullie lijf mij mis na naar niet niks nog nu om op opnieuw ruw samen sluw stijf
  toch uit waar wie zelf zo
  `,
];
