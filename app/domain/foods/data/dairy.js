export const DAIRY = [
  { names: 'milk | leche | doodh', contains: 'lactose' },
  { names: 'lactose | milk sugar', contains: 'milk' },
  {
    names: `whole milk | full fat milk | full cream milk, skim milk | skimmed milk | nonfat milk | fat free milk,
      low fat milk | semi skimmed milk | reduced fat milk | lowfat milk, cow milk | regular milk, goat milk,
      sheep milk | ewe milk, buffalo milk, camel milk, evaporated milk, condensed milk | sweetened condensed milk |
      sweetened condensed | eagle brand | milkmaid, milk powder | powdered milk | dry milk | dried milk | milk solid |
      nido, buttermilk | butter milk | chaas, kefir, yakult, ryazhenka`,
    parent: 'milk',
  },
  { names: 'malted milk | malted milk powder | horlicks | ovaltine | milo', contains: 'milk, barley, wheat' },
  {
    names: `butter | buttered | beurre | mantequilla | makhan | kerrygold | lurpak, cream | creme | panna | nata |
      elmlea, yogurt | yoghurt | yogourt | yoghourt | chobani | fage | dahi, dairy, curd, whey | whey protein |
      lactoserum, casein | caseinate, lactalbumin | lactoglobulin | lactoferrin, butterfat | milkfat | butteroil,
      khoya | khoa | mawa, rabri | rabdi`,
    contains: 'milk',
  },
  {
    names: `unsalted butter | sweet butter | sweet cream butter, salted butter, cultured butter, regular butter,
      brown butter | browned butter | beurre noisette, ghee | clarified butter | drawn butter, niter kibbeh, smen`,
    parent: 'butter',
  },
  {
    names: `heavy cream | double cream | whipping cream | heavy whipping cream | thickened cream, light cream |
      single cream | pouring cream | table cream | cooking cream | coffee cream, half and half | half n half,
      sour cream | soured cream | smetana, creme fraiche, crema | crema mexicana, clotted cream | devonshire cream,
      whipped cream | chantilly | squirty cream | reddi wip, malai, kaymak | ashta | qishta | kajmak`,
    parent: 'cream',
  },
  {
    names: `greek yogurt | greek yoghurt | greek style yogurt | greek style yoghurt | strained yogurt | hung curd,
      plain yogurt | natural yogurt | natural yoghurt | plain yoghurt | regular yogurt, skyr,
      labneh | labne | labna | lebneh, ayran | doogh | laban, lassi, kashk | jameed, filmjolk, amasi`,
    parent: 'yogurt',
  },
  { names: 'goat yogurt | goat yoghurt | sheep yogurt | sheep yoghurt', parent: 'yogurt' },
  { names: 'goat butter', parent: 'butter' },
  {
    names: 'whipped topping | dessert topping | cool whip | dream whip, creamer | coffee creamer | coffee mate',
    contains: 'milk',
  },
  {
    names: 'margarine | oleo | marg | buttery spread | buttery stick | baking spread',
    nominalParent: 'butter',
    mayContain: 'milk, soy',
  },
  // These are often made with a milk protein, whatever their name says.
  {
    names: 'non dairy creamer | nondairy creamer, non dairy whipped topping | nondairy whipped topping',
    mayContain: 'casein, soy, coconut',
  },
]

export const PLANT_DAIRY = [
  {
    names: `plant milk | plant based milk | non dairy milk | nondairy milk | dairy free milk | vegan milk |
      alternative milk`,
    nominalParent: 'milk',
    mayContain: 'almond, cashew, soy, oat, coconut',
  },
  {
    names: '* milk | * mylk',
    nominalParent: 'milk',
    bases: `almond, oat, soy, rice, coconut, cashew, hazelnut, macadamia, walnut, pecan, pistachio, peanut, nut,
      hemp seed, flaxseed, pea, sesame, quinoa, spelt, tiger nut, sunflower seed`,
  },
  { names: 'soymilk', parent: 'soy milk' },
  { names: 'almondmilk', parent: 'almond milk' },
  { names: 'coconutmilk | leche de coco | santan', parent: 'coconut milk' },
  { names: 'cashewmilk', parent: 'cashew milk' },
  { names: 'oatmilk', parent: 'oat milk' },
  {
    names: `* cream | * creamer | * whipped cream | * whip cream | * whipping cream | * sour cream | * creme fraiche |
      * milk creamer`,
    nominalParent: 'cream',
    bases: 'coconut, oat, soy, cashew',
  },
  { names: 'cream of coconut | coco lopez, creamed coconut', nominalParent: 'cream', contains: 'coconut' },
  {
    names: 'condensed * milk | * condensed milk | evaporated * milk',
    nominalParent: 'condensed milk',
    bases: 'coconut, oat',
  },
  {
    names: '* yogurt | * yoghurt | * milk yogurt | * milk yoghurt',
    nominalParent: 'yogurt',
    bases: 'coconut, soy, almond, oat, cashew',
  },
  {
    names: '* cheese | * ricotta | * cream cheese | * parmesan | * mozzarella | * feta | * queso',
    nominalParent: 'cheese',
    bases: 'cashew, soy, tofu, macadamia',
  },
  { names: 'plant butter | earth balance', nominalParent: 'butter', mayContain: 'soy, cashew, almond, coconut' },
  {
    names: '* milk ice cream',
    nominalParent: 'ice cream',
    bases: 'coconut, oat, almond, cashew, soy',
    isDish: true,
  },
]

export const EGGS = [
  { names: 'egg | huevo | oeuf | uova | uovo | alluovo | hen egg | chicken egg | tamago | ajitama | balut' },
  {
    names: `egg yolk | yolk, egg white | eggwhite | albumen | albumin | ovalbumin, egg wash | eggwash, duck egg,
      quail egg, goose egg, century egg, salted egg, egg powder | powdered egg | dried egg, liquid egg | egg beaters,
      lysozyme`,
    parent: 'egg',
  },
]
