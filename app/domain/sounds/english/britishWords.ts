import { once, table } from '../table';

/** Model-written: words whose British sound does not follow from the American one. A comma separates variants. */
export const britishWords = once(() =>
  table(`
  address=ədrɛs adult=ædʌlt advert=ædvɜːt aeroplane=ɛərəpleɪn almond=ɑːmənd aluminium=æljəmɪniəm ant=ænt
  apricot=eɪprɪkɒt ate=eɪt,ɛt aubergine=əʊbəʒiːn avocado=ævəkɑːdəʊ ballet=bæleɪ banana=bənɑːnə basil=bæzəl
  because=bɪkɒz been=biːn beret=bɛreɪ blouse=blaʊz booth=buːð buoy=bɔɪ cafe=kæfeɪ canary=kənɛəri caramel=kærəmɛl
  cauliflower=kɒliflaʊə chocolate=tʃɒklət clerk=klɑːk courgette=kɔːʒɛt croissant=kwæsɒŋ dinosaur=daɪnəsɔː
  either=aɪðə,iːðə fete=feɪt figure=fɪgə flamingo=fləmɪŋgəʊ fragile=frædʒaɪl from=frɒm garage=gærɑːʒ,gærɪdʒ gazelle=gəzɛl
  gone=gɒn herb=hɜːb iron=aɪ.ən jaguar=dʒægjuːə khaki=kɑːki kebab=kɪbæb koala=kəʊɑːlə lasagne=ləzænjə leisure=lɛʒə
  lever=liːvə library=laɪbrəri lorry=lɒri mama=mæmə,məmɑː medicine=mɛdsən mirror=mɪrə missile=mɪsaɪl mobile=məʊbaɪl
  moustache=məstɑːʃ mustache=məstɑːʃ nacho=nætʃəʊ nana=nænə neither=naɪðə,niːðə nougat=nuːgɑː of=ɒv pajamas=pədʒɑːməz
  papa=pəpɑː pasta=pæstə patio=pætiəʊ piranha=pɪrɑːnə poor=pɔː pyjamas=pədʒɑːməz quarter=kwɔːtə raspberry=rɑːzbəri
  route=ruːt salsa=sælsə salt=sɒlt sausage=sɒsɪdʒ schedule=ʃɛdjuːl,skɛdjuːl scone=skɒn,skəʊn shone=ʃɒn sloth=sləʊθ
  squirrel=skwɪrəl sure=ʃɔː syrup=sɪrəp taco=tækəʊ tomato=təmɑːtəʊ tortoise=tɔːtəs toward=təwɔːd trampoline=træmpəliːn
  vase=vɑːz vitamin=vɪtəmɪn waffle=wɒfəl wallaby=wɒləbi walrus=wɔːlrəs was=wɒz what=wɒt with=wɪð tutu=tuːtuː quiet=kwaɪ.ət lasso=ləsuː marshmallow=mɑːʃmæləʊ lettuce=lɛtɪs mountain=maʊntɪn
  fountain=faʊntɪn captain=kæptɪn forest=fɒrɪst telephone=tɛlɪfəʊn television=tɛlɪvɪʒən giraffe=dʒɪrɑːf
  basketball=bɑːskɪtbɔːl spinach=spɪnɪtʃ,spɪnɪdʒ sandwich=sænwɪtʃ,sænwɪdʒ yacht=jɒt
  yoghurt=jɒgət yogurt=jɒgət your=jɔː z=zɛd zebra=zɛbrə,ziːbrə
  `),
);
