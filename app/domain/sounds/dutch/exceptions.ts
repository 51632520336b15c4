import { once, table } from '../table';

/**
 * Model-written: loanwords that children know, and native words whose spelling hides their stress or parts.
 * A comma separates variants.
 */
export const dutchExceptions = once(() =>
  table(`
  de=də het=hɛt,ət een=ən,eːn je=jə we=ʋə ze=zə me=mə te=tə ge=xə er=ɛr
  agent=aːxɛnt ambulance=ɑmbylɑnsə baby=beːbi ballet=bɑlɛt barbecue=bɑrbəkju beige=bɛːʒə bingo=bɪŋgoː bowlen=boːlə
  broccoli=brɔkoːli buggy=bʏgi bureau=byroː cadeau=kaːdoː café=kɑfeː cake=keːk camping=kɛmpɪŋ cape=keːp caravan=kɛrəvɛn
  champignon=ʃɑmpijɔn chauffeur=ʃoːføːr chimpansee=ʃɪmpɑnseː chips=ʃɪps,tʃɪps chip=tʃɪp clown=klɑun computer=kɔmpjutər
  cool=kul cornflakes=kɔrnfleːks cowboy=kɔjbɔj cracker=krɛkər crèche=krɛʃ crème=krɛːm croissant=krʋɑsɑn cupcake=kʏpkeːk
  dinosaurus=dinoːsɑurʏs donut=doːnʏt douche=duʃ drone=droːn erwt=ɛrt erwten=ɛrtə etui=eːtʋi flat=flɛt game=geːm gamen=geːmə
  garage=xaːraːʒə gel=dʒɛl giraf=ʒirɑf,xirɑf giraffe=ʒirɑf,xirɑf goal=goːl gym=xɪm hamburger=hɑmbʏrxər hockey=hɔki
  horloge=hɔrloːʒə hotel=hoːtɛl jack=jɛk jam=ʃɛm,ʒɛm jeans=dʒins jeep=dʒip joggen=dʒɔgə jungle=dʒʏŋgəl jus=ʒy keeper=kipər
  ketchup=kɛtʃʏp lasagne=laːzɑnjə laptop=lɛptɔp logeren=loːʒeːrə lunch=lʏnʃ mais=mɑjs maïs=maːɪs mango=mɑŋgoː
  machine=maːʃinə mayonaise=maːjoːnɛːzə milkshake=mɪlkʃeːk misschien=mɪsxin model=moːdɛl muffin=mʏfɪn
  parachute=paːraːʃyt pinguïn=pɪŋgʋɪn pizza=pitsaː plafond=plaːfɔn politie=poːlitsi pony=pɔni portemonnee=pɔrtəmɔneː
  prinses=prɪnsɛs puzzel=pʏzəl pyjama=pijaːmaː quiche=kiʃ race=reːs racen=reːsə restaurant=rɛstoːrɑnt robot=roːbɔt
  roze=rɔzə scooter=skutər shampoo=ʃɑmpoː sheriff=ʃɛrɪf shirt=ʃʏrt show=ʃoː skate=skeːt skateboard=skeːtbɔrt
  skeeler=skilər smoothie=smuti snack=snɛk spaghetti=spaːgɛti station=staːʃɔn sticker=stɪkər tablet=tɛblət,taːblɛt
  tank=tɛŋk team=tim teddy=tɛdi toilet=tʋaːlɛt tram=trɛm,trɑm trampoline=trɑmpoːlinə tv=teːveː wc=ʋeːseː yoga=joːxaː
  meloen=məlun sinterklaas=sɪntərklaːs wereld=ʋeːrəlt toveren=toːvərə vakantie=vaːkɑnsi paraplu=paːraːply
  mosterd=mɔstərt duplo=dyploː één=eːn diploma=diploːmaː lego=leːxoː ipad=ɑjpɛt hoodie=hudi nutella=nytɛlaː
  eieren=ɛi.ərə tevreden=təvreːdə meneer=məneːr libel=libɛl skelet=skəlɛt elektrisch=eːlɛktris dankjewel=dɑŋkjəʋɛl
  alsjeblieft=ɑlʃəblift hagedis=haːxədɪs kameleon=kaːmeːleːjɔn douchen=duʃə pizzeria=pitsərijaː tennis=tɛnəs
  karamel=kaːraːmɛl frikandel=frikɑndɛl boerderij=burdərɛi stopcontact=stɔpkɔntɑkt
  grill=grɪl zeventig=zeːvəntəx negentig=neːxəntəx
  yoghurt=jɔxərt mama=mɑmaː papa=pɑpaː kangoeroe=kɑŋxuru flamingo=flaːmɪŋgoː ananas=ɑnaːnɑs televisie=teːləvizi
  `),
);
