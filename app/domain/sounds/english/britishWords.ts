import { once, table } from '../table';

/** Model-written: words whose British sound does not follow from the American one. A comma separates variants. */
export const britishWords = once(() =>
  table(`
  address=ədrɛs adult=ædʌlt advert=ædvɜːt aeroplane=ɛərəpleɪn almond=ɑːmənd aluminium=æljəmɪniəm ant=ænt
  apricot=eɪprɪkɒt ate=eɪt,ɛt aubergine=əʊbəʒiːn avocado=ævəkɑːdəʊ ballet=bæleɪ banana=bənɑːnə basil=bæzəl
  basketball=bɑːskɪtbɔːl because=bɪkɒz been=biːn beret=bɛreɪ blouse=blaʊz booth=buːð buoy=bɔɪ cafe=kæfeɪ canary=kənɛəri
  captain=kæptɪn caramel=kærəmɛl cauliflower=kɒliflaʊə chocolate=tʃɒklət clerk=klɑːk courgette=kɔːʒɛt croissant=kwæsɒŋ
  dinosaur=daɪnəsɔː either=aɪðə,iːðə fete=feɪt figure=fɪgə flamingo=fləmɪŋgəʊ forest=fɒrɪst fountain=faʊntɪn
  fragile=frædʒaɪl from=frɒm garage=gærɑːʒ,gærɪdʒ gazelle=gəzɛl giraffe=dʒɪrɑːf gone=gɒn herb=hɜːb iron=aɪ.ən
  jaguar=dʒægjuːə kebab=kɪbæb khaki=kɑːki koala=kəʊɑːlə lasagne=ləzænjə lasso=ləsuː leisure=lɛʒə lettuce=lɛtɪs
  lever=liːvə library=laɪbrəri lorry=lɒri mama=mæmə,məmɑː marshmallow=mɑːʃmæləʊ medicine=mɛdsən mirror=mɪrə
  missile=mɪsaɪl mobile=məʊbaɪl mountain=maʊntɪn moustache=məstɑːʃ mustache=məstɑːʃ nacho=nætʃəʊ nana=nænə
  neither=naɪðə,niːðə nougat=nuːgɑː of=ɒv pajamas=pədʒɑːməz papa=pəpɑː pasta=pæstə patio=pætiəʊ piranha=pɪrɑːnə poor=pɔː
  pyjamas=pədʒɑːməz quarter=kwɔːtə quiet=kwaɪ.ət raspberry=rɑːzbəri route=ruːt salsa=sælsə salt=sɒlt
  sandwich=sænwɪtʃ,sænwɪdʒ sausage=sɒsɪdʒ schedule=ʃɛdjuːl,skɛdjuːl scone=skɒn,skəʊn shone=ʃɒn sloth=sləʊθ
  spinach=spɪnɪtʃ,spɪnɪdʒ squirrel=skwɪrəl sure=ʃɔː syrup=sɪrəp taco=tækəʊ telephone=tɛlɪfəʊn television=tɛlɪvɪʒən
  tomato=təmɑːtəʊ tortoise=tɔːtəs toward=təwɔːd trampoline=træmpəliːn tutu=tuːtuː vase=vɑːz vitamin=vɪtəmɪn waffle=wɒfəl
  wallaby=wɒləbi walrus=wɔːlrəs was=wɒz what=wɒt with=wɪð yacht=jɒt yoghurt=jɒgət yogurt=jɒgət your=jɔː z=zɛd
  zebra=zɛbrə,ziːbrə
  `),
);
