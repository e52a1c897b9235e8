export const LEGUMES = [
  { names: 'legume | pulse' },
  {
    names: `bean, lentil | dal | dhal | daal | dahl, pigeon pea | gandules | gungo pea, horse gram,
      chickpea | chick pea | garbanzo | garbanzo bean | chana | channa | ceci | bengal gram, carob`,
    parent: 'legume',
  },
  {
    names: `black bean | turtle bean | frijoles negros, kidney bean | red kidney | red kidney bean | rajma, red bean,
      pinto bean | pinto, white bean, lima bean | butter bean | butterbean | gigante,
      fava bean | fava | broad bean | faba bean, borlotti bean | borlotti | cranberry bean,
      adzuki bean | adzuki | azuki | aduki, flageolet, moth bean, mixed bean, mung bean | mung | moong | green gram,
      black eyed pea | black eyed bean | black eye pea | cowpea | lobia`,
    parent: 'bean',
  },
  {
    names: 'cannellini bean | cannellini | white kidney bean, navy bean | haricot bean | haricot, great northern bean',
    parent: 'white bean',
  },
  {
    names: `red lentil | masoor | masoor dal, green lentil, brown lentil, puy lentil | french lentil,
      black lentil | beluga lentil, yellow lentil, urad dal | urad | urid | black gram`,
    parent: 'lentil',
  },
  { names: 'toor dal | toor | tuvar | arhar', nominalParent: 'lentil', contains: 'pigeon pea' },
  { names: 'moong dal | mung dal', nominalParent: 'lentil', contains: 'mung bean' },
  { names: 'chana dal', nominalParent: 'lentil', contains: 'chickpea' },
  { names: 'split pea, marrowfat pea | mushy pea', parent: 'pea' },
  { names: 'lupin | lupine | lupini | lupin bean | lupini bean | tremoco | altramuz', nominalParent: 'bean' },
  { names: 'soy | soya | soybean | soy bean | soya bean | soyabean', nominalParent: 'bean' },
  { names: 'edamame | mukimame, soy nut | soya nut, natto, okara, kinako', parent: 'soy' },
  { names: 'fermented black bean | douchi | salted black bean', nominalParent: 'black bean', contains: 'soy' },
  { names: 'refried bean | frijoles refritos', parent: 'bean', mayContain: 'lard' },
  { names: 'baked bean', parent: 'bean', contains: 'tomato', mayContain: 'pork, mustard' },
  { names: 'red bean paste | anko', contains: 'adzuki bean, sugar' },
  { names: 'aquafaba', contains: 'chickpea' },
]

export const PLANT_PROTEINS = [
  {
    names: `tofu | bean curd | bean cake | tofu crumble | beancurd | soybean curd | doufu | tahu | dubu, tempeh |
      tempe | tempeh crumble, textured vegetable protein | tvp | textured soy protein | soy curl | soya chunk |
      soy chunk | soya mince | soy mince | nutrela | meal maker, soy protein | soya protein`,
    contains: 'soy',
  },
  {
    names: `firm tofu | extra firm tofu, silken tofu | soft tofu, smoked tofu,
      tofu puff | aburaage | atsuage | inari | tau pok, yuba | tofu skin | bean curd skin,
      fermented tofu | fermented bean curd`,
    parent: 'tofu',
  },
  { names: 'seitan | wheat meat | mock duck', contains: 'wheat', mayContain: 'soy' },
  { names: 'quorn | mycoprotein | quorn mince | quorn chicken | quorn fillet', mayContain: 'egg, milk, wheat' },
  { names: 'pea protein', contains: 'pea' },
  { names: 'hydrolyzed vegetable protein | hydrolysed vegetable protein', mayContain: 'soy, wheat' },
  {
    names: `meat substitute | meat alternative | beyond beef | beyond meat | beyond burger | beyond sausage |
      impossible beef | impossible meat | impossible burger | veggie mince | veggie crumble | soy crumble | tofurky |
      gardein`,
    nominalParent: 'meat',
    mayContain: 'soy, wheat, pea',
  },
  {
    names: 'veggie burger | veggie patty | bean burger | vegetable burger',
    nominalParent: 'burger',
    mayContain: 'soy, wheat, egg',
  },
  { names: 'veggie sausage | veggie dog | vegetable sausage', nominalParent: 'sausage', mayContain: 'soy, wheat, egg' },
  { names: 'soy chorizo | soyrizo', nominalParent: 'chorizo', contains: 'soy, chile' },
  { names: '* bacon', nominalParent: 'bacon', bases: 'tempeh, coconut, tofu, seitan' },
  { names: '* sausage | * hot dog', nominalParent: 'sausage', bases: 'soy, tofu, seitan, tempeh' },
  {
    names: '* burger | * patty | * cutlet | * meatball',
    nominalParent: 'burger',
    bases: 'black bean, lentil, chickpea, tofu, tempeh, quinoa, falafel, portobello, soy, seitan, potato',
    mayContain: 'wheat, egg',
    isDish: true,
  },
  { names: 'veggie bacon | facon, veggie meatball', nominalParent: 'meat', mayContain: 'soy, wheat, egg' },
  { names: '* carnitas | * jerky', nominalParent: 'meat', bases: 'jackfruit, mushroom, tofu', mayContain: 'soy sauce' },
]
