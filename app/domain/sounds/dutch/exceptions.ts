import { once, table } from '../table';

/**
 * Model-written: loanwords that children know, and native words whose spelling hides their stress or parts.
 * A comma separates variants.
 */
export const dutchExceptions = once(() =>
  table(`
  agent=aːxɛnt alsjeblieft=ɑlʃəblift ambulance=ɑmbylɑnsə ananas=ɑnaːnɑs baby=beːbi ballet=bɑlɛt barbecue=bɑrbəkju
  beige=bɛːʒə bingo=bɪŋgoː boerderij=burdərɛi bowlen=boːlə broccoli=brɔkoːli buggy=bʏgi bureau=byroː cadeau=kaːdoː
  café=kɑfeː cake=keːk camping=kɛmpɪŋ cape=keːp caravan=kɛrəvɛn champignon=ʃɑmpijɔn chauffeur=ʃoːføːr
  chimpansee=ʃɪmpɑnseː chip=tʃɪp chips=ʃɪps,tʃɪps clown=klɑun computer=kɔmpjutər cool=kul cornflakes=kɔrnfleːks
  cowboy=kɔjbɔj cracker=krɛkər croissant=krʋɑsɑn crèche=krɛʃ crème=krɛːm cupcake=kʏpkeːk dankjewel=dɑŋkjəʋɛl de=də
  dinosaurus=dinoːsɑurʏs diploma=diploːmaː donut=doːnʏt douche=duʃ douchen=duʃə drone=droːn duplo=dyploː een=ən,eːn
  eieren=ɛi.ərə elektrisch=eːlɛktris er=ɛr erwt=ɛrt erwten=ɛrtə etui=eːtʋi flamingo=flaːmɪŋgoː flat=flɛt
  frikandel=frikɑndɛl game=geːm gamen=geːmə garage=xaːraːʒə ge=xə gel=dʒɛl giraf=ʒirɑf,xirɑf giraffe=ʒirɑf,xirɑf
  goal=goːl grill=grɪl gym=xɪm hagedis=haːxədɪs hamburger=hɑmbʏrxər het=hɛt,ət hockey=hɔki hoodie=hudi horloge=hɔrloːʒə
  hotel=hoːtɛl ipad=ɑjpɛt jack=jɛk jam=ʒɛm,ʃɛm je=jə jeans=dʒins jeep=dʒip joggen=dʒɔgə jungle=dʒʏŋgəl jus=ʒy
  kameleon=kaːmeːleːjɔn kangoeroe=kɑŋxuru karamel=kaːraːmɛl keeper=kipər ketchup=kɛtʃʏp laptop=lɛptɔp lasagne=laːzɑnjə
  lego=leːxoː libel=libɛl logeren=loːʒeːrə lunch=lʏnʃ machine=maːʃinə mais=mɑjs mama=mɑmaː mango=mɑŋgoː
  mayonaise=maːjoːnɛːzə maïs=maːɪs me=mə meloen=məlun meneer=məneːr milkshake=mɪlkʃeːk misschien=mɪsxin model=moːdɛl
  mosterd=mɔstərt muffin=mʏfɪn negentig=neːxəntəx nutella=nytɛlaː papa=pɑpaː parachute=paːraːʃyt paraplu=paːraːply
  pinguïn=pɪŋgʋɪn pizza=pitsaː pizzeria=pitsərijaː plafond=plaːfɔn politie=poːlitsi pony=pɔni portemonnee=pɔrtəmɔneː
  prinses=prɪnsɛs puzzel=pʏzəl pyjama=pijaːmaː quiche=kiʃ race=reːs racen=reːsə restaurant=rɛstoːrɑnt robot=roːbɔt
  roze=rɔzə scooter=skutər shampoo=ʃɑmpoː sheriff=ʃɛrɪf shirt=ʃʏrt show=ʃoː sinterklaas=sɪntərklaːs skate=skeːt
  skateboard=skeːtbɔrt skeeler=skilər skelet=skəlɛt smoothie=smuti snack=snɛk spaghetti=spaːgɛti station=staːʃɔn
  sticker=stɪkər stopcontact=stɔpkɔntɑkt tablet=tɛblət,taːblɛt tank=tɛŋk te=tə team=tim teddy=tɛdi televisie=teːləvizi
  tennis=tɛnəs tevreden=təvreːdə toilet=tʋaːlɛt toveren=toːvərə tram=trɛm,trɑm trampoline=trɑmpoːlinə tv=teːveː
  vakantie=vaːkɑnsi wc=ʋeːseː we=ʋə wereld=ʋeːrəlt yoga=joːxaː yoghurt=jɔxərt ze=zə zeventig=zeːvəntəx één=eːn
  `),
);
