export const VEGETABLES = [
  { names: 'vegetable | veggie | veg, root vegetable, mixed vegetable | stir fry vegetable, greens | leafy green' },
  { names: 'onion | cebolla | pyaz, leek' },
  { names: 'ramp | wild leek', contains: 'leek' },
  { names: 'wild garlic | ramson', contains: 'garlic' },
  {
    names: `red onion | purple onion, yellow onion | brown onion | spanish onion, white onion,
      sweet onion | vidalia | walla walla, pearl onion | button onion | baby onion | silverskin onion,
      cipollini | cipolline, shallot | eschalot | echalion | banana shallot,
      scallion | green onion | spring onion | salad onion | green shallot | negi | welsh onion`,
    parent: 'onion',
  },
  {
    names: `garlic | garlic clove | clove garlic | clove of garlic | clove fresh garlic | clove of fresh garlic |
      clove minced garlic | clove of minced garlic | clove crushed garlic | clove of crushed garlic |
      clove chopped garlic | clove peeled garlic | clove roasted garlic | clove grated garlic | garlic bulb | ajo |
      lehsun`,
  },
  { names: 'black garlic, green garlic | spring garlic, garlic scape, elephant garlic', parent: 'garlic' },
  {
    names: `ginger | ginger root | gingerroot | root ginger | adrak, galangal | galanga, horseradish | horse radish,
      wasabi`,
  },
  {
    names: `potato | spud | aloo | tatties | taters, sweet potato | kumara | camote | batata | boniato, yam | ube,
      carrot | gajar`,
  },
  {
    names: `russet potato | russet | idaho potato | baking potato | floury potato | maris piper | king edward,
      yukon gold potato | yukon gold | gold potato | yellow potato, red potato | red bliss, waxy potato,
      new potato | baby potato | jersey royal | chat potato | creamer potato, fingerling potato | fingerling | kipfler`,
    parent: 'potato',
  },
  { names: 'baby carrot', parent: 'carrot' },
  {
    names: `parsnip, turnip | neep, rutabaga | swede, beet | beetroot | beet root, radish, kohlrabi, jicama | yam bean,
      jerusalem artichoke | sunchoke, salsify | scorzonera | oyster plant | vegetable oyster, burdock | gobo,
      lotus root, taro | dasheen | eddo | arbi | malanga, cassava | yuca | manioc, parsley root, yacon,
      konjac | konnyaku, water chestnut | singhara, tiger nut | tigernut | chufa, bamboo shoot,
      heart of palm | palm heart | palmito`,
  },
  { names: 'daikon | mooli | white radish, watermelon radish', parent: 'radish' },
  { names: 'celery | celery rib | rib celery | rib of celery | celery stalk | celery stick | celery heart | apio' },
  { names: 'celeriac | celery root, celery leaf, chinese celery', parent: 'celery' },
  { names: 'mirepoix | soffritto | soup greens', contains: 'celery, onion, carrot' },
  { names: 'holy trinity | cajun trinity', contains: 'celery, onion, bell pepper' },
  {
    names: `tomato | tomatoe | jitomate | tamatar, tomatillo | tomate verde,
      eggplant | aubergine | brinjal | baingan | egg plant`,
  },
  {
    names: `cherry tomato | sungold, grape tomato, plum tomato | roma tomato | roma | san marzano, heirloom tomato,
      beefsteak tomato | beef tomato | beef steak tomato | ox heart tomato, green tomato, vine tomato | truss tomato`,
    parent: 'tomato',
  },
  { names: 'bell pepper | capsicum | sweet pepper | shimla mirch' },
  {
    names: `red bell pepper | red pepper | red capsicum | sweet red pepper,
      green bell pepper | green pepper | green capsicum, yellow bell pepper | yellow pepper,
      orange bell pepper | orange pepper, pimiento | pimento, cubanelle | cubanelle pepper | frying pepper,
      romano pepper | pointed pepper, piquillo pepper | piquillo`,
    parent: 'bell pepper',
  },
  {
    names: `chile | chili | chilli | chilies | chillies | chilly | chile pepper | chili pepper | chilli pepper |
      hot pepper | mirch | mirchi | aji`,
  },
  {
    names: `jalapeno | jalapeno pepper, serrano | serrano pepper, habanero | habanero pepper, poblano | poblano pepper,
      scotch bonnet | scotch bonnet pepper, anaheim | anaheim pepper | hatch chile, fresno | fresno pepper,
      thai chile | thai chili | thai chilli | birds eye chile | birds eye chili | birds eye chilli | bird chile,
      green chile | green chili | green chilli | green chilies | green chillies,
      red chile | red chili | red chilli | red chilies | red chillies, banana pepper | wax pepper, cherry pepper,
      shishito | shishito pepper, padron | padron pepper, ghost pepper, aji amarillo, rocoto`,
    parent: 'chile',
  },
  { names: 'cucumber | kheera | cuke, squash, okra | bhindi, artichoke | globe artichoke, asparagus' },
  { names: 'english cucumber | hothouse cucumber, persian cucumber | lebanese cucumber, kirby', parent: 'cucumber' },
  { names: 'artichoke heart | artichoke bottom', parent: 'artichoke' },
  {
    names: `zucchini | courgette | baby marrow | zoodle | courgetti, yellow squash | summer squash | crookneck,
      pattypan | patty pan | scallop squash, vegetable marrow, winter squash, pumpkin | pie pumpkin | calabaza,
      butternut squash | butternut | butter nut squash | butternut pumpkin, acorn squash, spaghetti squash, delicata,
      kabocha | kabocha pumpkin | japanese pumpkin, honeynut squash | honey nut squash, hubbard, red kuri,
      chayote | choko | christophine | mirliton,
      squash blossom | zucchini flower | zucchini blossom | courgette flower`,
    parent: 'squash',
  },
  {
    names: `bitter melon | bitter gourd | karela, bottle gourd | lauki | dudhi | calabash, winter melon | ash gourd,
      ridge gourd | luffa, snake gourd, ivy gourd | tindora, moringa | drumstick leaf | drumstick pod,
      nopal | nopales | nopalito | cactus paddle, fennel | fennel bulb | finocchio, cardoon, rhubarb, fiddlehead,
      samphire | sea bean | sea asparagus, banana blossom | banana flower, plantain | platano, breadfruit`,
  },
  { names: 'corn | sweetcorn | sweet corn | maize | corn kernel | corn on the cob | corn cob | corncob | choclo' },
  { names: 'baby corn, creamed corn | cream style corn | cream corn, hominy | posole corn', parent: 'corn' },
  { names: 'pea | green pea | garden pea | english pea | petit pois | petits pois | matar' },
  {
    names: `snow pea | mangetout | mange tout, sugar snap pea | snap pea | sugar snap | sugarsnap,
      pea shoot | pea tendril | pea sprout`,
    parent: 'pea',
  },
  { names: 'green bean | string bean | french bean | snap bean | haricot vert | fine bean', parent: 'bean' },
  {
    names: 'runner bean, wax bean, romano bean | flat bean, long bean | snake bean | yardlong bean, winged bean',
    parent: 'green bean',
  },
  { names: 'sprout, microgreen | micro green | micro herb' },
  { names: 'alfalfa sprout | alfalfa, brussels sprout | brussel sprout | brussels', nominalParent: 'sprout' },
  { names: 'bean sprout | beansprout | mung bean sprout', parent: 'sprout', contains: 'mung bean' },
  { names: 'cabbage, broccoli | calabrese, cauliflower | gobi | cauli' },
  { names: 'lettuce, kale, spinach | palak', parent: 'greens' },
  {
    names: `green cabbage | white cabbage, red cabbage | purple cabbage, savoy cabbage | savoy,
      napa cabbage | chinese cabbage | chinese leaf | wombok | napa, pointed cabbage | hispi | sweetheart cabbage`,
    parent: 'cabbage',
  },
  { names: 'coleslaw mix | slaw mix | cole slaw mix | broccoli slaw', contains: 'cabbage, carrot' },
  {
    names: `broccolini | tenderstem | sprouting broccoli, broccoli rabe | rapini | broccoli raab | cime di rapa,
      chinese broccoli | gai lan | kai lan`,
    parent: 'broccoli',
  },
  { names: 'romanesco, cauliflower rice | riced cauliflower', parent: 'cauliflower' },
  {
    names: `romaine | cos | romaine heart, iceberg, little gem | gem lettuce | baby gem,
      butter lettuce | butterhead | bibb | boston lettuce | butter leaf lettuce, leaf lettuce | oak leaf | lollo rosso`,
    parent: 'lettuce',
  },
  { names: 'lacinato kale | cavolo nero | tuscan kale | dinosaur kale | lacinato, curly kale', parent: 'kale' },
  { names: 'baby spinach', parent: 'spinach' },
  {
    names: `salad greens | mixed greens | salad leaf | mixed leaf | mesclun | spring mix | salad mix | baby greens,
      arugula | rocket | roquette | rucola, watercress, cress, mache | lambs lettuce | corn salad, mizuna, tatsoi,
      chard | swiss chard | shredded swiss chard | silverbeet | silver beet, collard greens | collard | spring greens,
      escarole, frisee, endive | belgian endive | witlof | chicory, radicchio | treviso, dandelion | dandelion greens,
      sorrel, purslane, nettle, lambs quarter, bok choy | pak choi | bok choi | pak choy, choy sum | yu choy, callaloo,
      water spinach | kangkong | morning glory | ong choy, grape leaf | vine leaf, banana leaf`,
    parent: 'greens',
  },
  { names: 'mustard greens | mustard leaf | gai choy | mustard cress | sarson', parent: 'greens', contains: 'mustard' },
  { names: '* greens | * top', parent: 'greens', bases: 'beet, turnip, radish' },
  {
    names: '* steak',
    bases: 'cauliflower, cabbage, eggplant, celeriac, mushroom, portobello, tofu, watermelon',
    isDish: true,
  },
  { names: 'cauliflower wing', parent: 'cauliflower', mayContain: 'wheat', isDish: true },
  { names: '* puree', bases: 'pumpkin, sweet potato' },
]

export const MUSHROOMS = [
  { names: 'mushroom | champignon | funghi | fungus | fungi' },
  {
    names: `porcini | cep | cepe | porcino | penny bun | bolete, shiitake | shitake, chanterelle | girolle, morel,
      button mushroom | white mushroom | closed cup mushroom,
      cremini | crimini | baby bella | chestnut mushroom | brown mushroom | swiss brown,
      portobello | portabella | portabello | portobella | field mushroom, oyster mushroom | pleurote,
      king oyster mushroom | king oyster | king trumpet | eryngii, enoki | enokitake, maitake | hen of the wood,
      shimeji | beech mushroom | clamshell mushroom, matsutake, nameko, wood ear | cloud ear | black fungus | tree ear,
      straw mushroom, black trumpet, lions mane, chicken of the wood, lobster mushroom, abalone mushroom,
      honey mushroom, hedgehog mushroom, milk cap, wild mushroom, truffle | black truffle | white truffle, huitlacoche`,
    parent: 'mushroom',
  },
]

export const SEAWEEDS = [
  { names: 'seaweed | sea vegetable | algae | alga' },
  {
    names: `nori | laver | gim | aonori, kombu | kelp | konbu | dashima | dashi kombu, wakame | miyeok, dulse, hijiki,
      arame, sea lettuce, sea spaghetti, irish moss | sea moss | carrageen, spirulina, chlorella`,
    parent: 'seaweed',
  },
]
