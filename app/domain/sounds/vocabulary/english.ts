/** Model-written. Grades and marks are explained in index.ts. */
export const ENGLISH = [
  `
  apple arm baby bag ball balloon banana bath bear bed bee bell belly bib big bike bird biscuit/UK blanket block blow
  blue boat book boot bottle bowl box boy bread brush bubble bug bunny bus butter button bye cake candy/US car carrot
  cat chair cheese chick chicken chin chip clap clock coat cold comb cookie/US cow cracker crayon cry cup cut dad daddy
  dance diaper/US dig dinner dirty dog doggy doll door down dress drink drum duck ear eat egg elephant eye face fall
  fish five flower fly food foot fork four frog game garden/UK girl go goat grandma grandpa grape grass green hair hand
  happy hat head hello hen hide home hop horse hot house hug ice ice_cream jam juice jump key kick kiss kite kitty knee
  lamb leaf leg light lion lip love lunch man milk mom/US mommy/US monkey moo moon mouse mouth mum/UK mummy/UK nap
  nappy/UK neck night nose one open orange owl paint paper park pasta pea pear pen phone pig pillow pizza plane plate
  play pool pop potty pull puppy push puzzle rabbit rain read red ride rock roll run sad sand see sheep shirt shoe shop
  sing sit sky sleep slide snack snake snow soap sock sofa soup splash spoon star stick stop story sun swim swing table
  tea teddy teeth three throw tickle tiger toast toe tongue tooth towel toy tractor train tree truck tub/US tummy two up
  van walk wash watch water wave wet wheel window yellow yes yoghurt/UK yogurt/US yummy zip/UK zipper/US zoo
  `,
  `
  aeroplane/UK airplane/US alligator ambulance angry animal ant apron back backpack bacon bake band bark barn basket bat
  bathroom bathtub/US beach bead bean bedroom bedtime beep belly_button belt bench berry bin/UK birthday bite black
  blueberry bone boo bounce bow bridge broccoli broken broom brother brown bucket build bump bun burger bush butterfly
  buzz cage call camel camera can candle cap card carpet carry castle catch caterpillar cereal chalk chase cheek cherry
  chew child chocolate chop circle clean climb close clothes cloud clown coffee coin color/US colour/UK computer cook
  corn cot/UK couch/US cough count crab crash crawl cream crib/US crisp/UK crocodile crown cucumber cuddle cupcake
  curtain cushion dark day deer desk dice digger dinosaur dip dish dive doctor dolphin donkey donut/US dot doughnut/UK
  dragon draw dream drip drive drop dry eight elbow empty fairy family fan farm farmer fast feather feed feet fence find
  finger fire fire_engine/UK fire_truck/US fishing fix flag floor foam fog football fox fridge friend fruit full fun
  funny fur garbage/US gate ghost gift giraffe glass glasses glove glue gold goose gorilla granny guitar gum haircut ham
  hamburger hammer hamster hang heart heavy helicopter helmet help high high_chair hill hippo hold hole honey hood hook
  hoop horn hose hungry jacket jar jeans jelly jellyfish jet jug/UK jumper/UK jungle kangaroo ketchup kettle/UK kid king
  kitchen kitten knife knock koala ladder lady ladybird/UK ladybug/US lake lamp laugh lemon letter lick lid lift line
  little lock log lollipop long look lorry/UK magic mail/US map mask mat meat melon meow/US mess miaow/UK mirror mitten
  mix money monster mop morning motorbike/UK motorcycle/US movie/US mud muffin mug music nail name nest net nine no
  noodle nurse nut ocean octopus oink old out oven page pajamas/US pan pancake panda parrot party path paw peach peanut
  peekaboo pencil penguin penny pet piano pick picnic picture pie pink pirate plant playground pocket point police pond
  pony popcorn porridge/UK pot potato pour pram/UK present prince princess puddle pumpkin puppet purple purse
  pushchair/UK pyjamas/UK quack queen quiet race rainbow raisin rat rice ring river road roar robot rocket roof room
  rope rose round rub rug salad salt sandwich sauce sausage scarf school scissors scooter sea seal seat seed seesaw
  seven shadow shake shampoo shape shark shell ship shorts shoulder shout shovel/US shower shut sick sink sister six
  skate skip skirt sleepy slipper slow small smell smile smoke snail sneeze snowman soft song spade/UK spaghetti spider
  spill spin sponge spot square squirrel stairs stamp stand step sticker sticky stir stone store/US stove/US straw
  strawberry street string stroller/US sugar sweater/US sweep sweet tail talk tall tap tape teacher ten tent thank_you
  thirsty thumb tie tired tissue toaster toilet tomato toothbrush toothpaste top torch/UK touch tower trash/US triangle
  trousers/UK turkey turtle umbrella under underwear/US unicorn upstairs vacuum/US vegetable vest video wagon wait wake
  wall warm washcloth/US watermelon web welly/UK whale whistle white wind wing wipe witch wolf wood woof work worm write
  yard/US yawn yo-yo yuck zebra
  `,
  `
  acorn airport alien alphabet anchor angel ankle apricot armchair arrow artist astronaut aunt avocado awake baa
  backyard/US badge badger bagel baker bamboo bandage bang banjo bank barbecue barnyard/US baseball/US basketball bathe
  bathrobe battery beak beard beaver beehive beetle behind bend bicycle birdhouse blackberry blink blob board body
  bookcase bookshelf bracelet braid/US branch brave breakfast breath breathe brick bride buckle bud budgie/UK buggy bulb
  bull bulldozer bumblebee bunch cab cabbage cabin cactus calf camp cane canoe cape captain caravan/UK cardigan/UK
  carriage cart cartoon carve case cash cave ceiling celery chain cheer cheetah chef chest chimney chimp chipmunk/US
  choose church circus city clam class claw clay cliff clip cloth club coach coal cobweb cocoa coconut collar cone
  conker/UK cool cord cork corner costume cottage cotton cover cowboy coyote/US crack crane cricket cross crow crumb
  crunch crunchy crust cub cube cupboard curl curve custard daisy dentist desert dessert diamond dirt dishwasher ditch
  dock doghouse/US dollhouse/US domino doorbell doorknob dough dove dragonfly drain drawer drill driveway duckling dust
  eagle earring earth earthworm edge eggplant/US elevator/US eleven elf engine envelope eraser/US eyebrow eyelash fair
  father fawn ferry field fin fingernail firefighter fireplace firewood firework fist flame flamingo flap flash
  flashlight/US flat flipper float flour fluff flush flute fold forehead forest fort fountain frame freckle freeze
  fries/US frost frown fudge gallop gap garage geese giant giggle ginger gingerbread give glitter globe glow goal
  goggles goldfish golf good goodbye grab grandfather grandmother grasshopper gravy gray/US grey/UK grill grin ground
  grow growl guinea_pig gull gym hairbrush half hall hallway hammock handle hanger harp hatch hawk hay healthy hedge
  hedgehog heel hero hiccup highway/US hike hip hiss hive hockey hoof horseshoe hospital hot_dog hotel howl huge hum
  hush hut icicle igloo insect iron island itch itchy jaguar jaw jeep jellybean jewel jigsaw jingle jog joke juggle
  kayak keyboard keyhole kind kiwi knight knit knob/US knot lace lap large lasso lawn leap leash/US leather lemonade
  leopard lettuce library lighthouse lightning lime listen lizard llama loaf lobster loop lotion loud luggage lunchbox
  machine magician magnet mailbox/US mammoth mane mango marble march marker/US marshmallow match maze measure meatball
  medal medicine melt menu mermaid mice microwave milkshake mint mole moose moss moth mother motor mountain moustache/UK
  mouthwash move mow munch mushroom mustache/US mustard napkin necklace needle neigh neighbor/US neighbour/UK new
  newspaper nibble ninja nod noise north note notebook number oak oar oatmeal/US off oil olive on onion ostrich otter
  oval pack package paddle pail/US paintbrush palace palm panther pants/US papaya parachute parade parcel/UK pat patch
  peacock pearl pebble pedal peek peel peep peg pelican pepper petal pickle pigeon piglet pilot pin pinch pine_cone
  pineapple pipe planet plaster/UK playhouse plug plum pod polar_bear pole poncho poodle popsicle/US post/UK potion
  pouch powder pretzel prize pudding puff puffin pump pup purr python quilt raccoon radio radish raft rag raincoat rake
  ramp raspberry rattle reach rectangle refrigerator/US reindeer rescue rhino rib ribbon rinse rip robe robin
  roller_skate rooster root row rubbish/UK ruler rush sack saddle sail sailboat/US sailor salmon sandal sandbox/US
  sandcastle sandpit/UK saucer sausage_roll/UK saw scarecrow scoop scrape scratch scream screen screw scrub seagull
  seahorse seashell seaweed sew shade share sharp shave shed sheet shelf shield shine shiver shoelace shore short show
  shrimp shy sidewalk/US sign silly silver sip skateboard skeleton ski skin skunk sled/US sledge/UK sleeve sleigh slice
  slime slip sloth slug smash smooth smoothie snap sneaker/US sniff snore snowball snowflake snuggle sob soccer/US soil
  sour south space spaceship sparkle spider_web spike spinach splat spray spring sprinkle squash squeak squeeze squid
  squirt squish stable stack stage starfish station statue steam stem stethoscope stew sting stomp stool stork storm
  strap stream stretch stripe strong submarine subway/US suit suitcase summer sunbathe sunflower sunglasses sunshine
  superhero surf surprise swan sweatshirt switch sword syrup tablet taco tadpole tag tambourine tank taxi teapot tear
  telephone telescope television tennis thermometer thick thin think thirteen thirty thistle thorn thread throat throne
  thunder ticket tile time tin tiny tiptoe tire/US toad toddler toffee/UK tool toothache tortoise toucan town track
  traffic trail trainer/UK trampoline trap tray treasure treat treehouse tricycle trip trolley/UK trombone trophy
  trumpet trunk tube tug tulip tuna tunnel turn tutu twelve twig twin twirl twist tyre/UK ukulele uncle uniform
  valentine/US valley vanilla vase vet village vine violet violin visit vitamin voice volcano volleyball vulture waffle
  wag waist walnut walrus wand wardrobe/UK wasp waterfall weather weed weigh well wheelbarrow wheelchair whisk whisker
  whisper wig wiggle windmill wink winter wire wish wizard woman woodpecker wool world wrap wreath wrench/US wrist x-ray
  xylophone yacht yak yam/US yarn yell yoga yolk young zap zebra_crossing/UK zero zigzag zip_line zookeeper zoom
  zucchini/US
  `,
  `
  above again another away beneath both clothe either enough gather have leave live month nothing other rather rough
  safe save something soothe teethe than that them then there these they thing this those though Thursday together tough
  with without year you zone
  `,
];
