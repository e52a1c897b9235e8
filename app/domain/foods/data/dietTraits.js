const SOFT_RIPENED_CHEESES = `brie, camembert, coulommiers, brillat savarin, saint andre, chaource, taleggio, robiola,
  reblochon, epoisses, limburger, livarot, pont leveque, maroilles, langres, saint marcellin, saint felicien, vacherin,
  crottin, valencay, bucheron, humboldt fog, rocamadour, chabichou, sainte maure, stinking bishop, blue cheese`

/** The entries of TRAITS that diets depend on. */
export const DIET_TRAITS = {
  moldRipened: { foods: SOFT_RIPENED_CHEESES, exceptions: 'stilton' },
  coldCured: {
    foods: `prosciutto, serrano ham, iberico, speck, culatello, coppa, bresaola, salami, soppressata, finocchiona, fuet,
      chorizo, nduja, pepperoni, deli meat, smoked salmon, gravlax`,
  },
  /** An animal food that is raw unless the line says otherwise. */
  soldRaw: {
    families: 'egg, beef, pork, lamb, poultry, game, fish, shellfish',
    exceptions: `ham, bacon bit, spam, mortadella, bologna, hot dog, pulled pork, carnitas, char siu, pork rind,
      roast beef, corned beef, pastrami, rotisserie chicken, duck confit, anchovy, sardine, herring, bonito flake, roe,
      surimi, fish cake, crab, egg powder, liquid egg, century egg`,
  },
  /** A serving is low in FODMAPs, although it is made from a food that is not. */
  lowFodmap: {
    families: 'oil, vinegar, spirit',
    foods: `butter, margarine, cheese, soy sauce, miso, oyster sauce, worcestershire sauce, oyster mushroom, oat,
      dark chocolate`,
    exceptions: 'ricotta, cottage cheese, cream cheese, mascarpone, quark, boursin',
  },
  /** Its green part is low in FODMAPs. */
  greenTopped: { foods: 'scallion, leek' },
  /** It is usually made from pork, but halal and kosher versions are sold. */
  certifiable: { foods: 'sausage, salami, pepperoni, chorizo, hot dog, bacon, gelatin, marshmallow' },
  /** Before an `imitable` food, it takes the place of the meat: "lentil bolognese". */
  meatSubstitute: {
    families: 'legume, plant_protein, mushroom',
    foods: `vegetable, cauliflower, cabbage, celeriac, eggplant, beet, sweet potato, jackfruit, quinoa, halloumi,
      paneer, falafel`,
  },
  dairySubstitute: {
    families: 'plant_dairy',
    foods: 'almond, cashew, coconut, hemp seed, macadamia, nutritional yeast, oat, soy, sunflower seed, tofu',
  },
  eggSubstitute: {
    foods: 'aquafaba, chia seed egg, chickpea flour, egg replacer, flaxseed egg, mung bean, tofu',
  },
  wheatSubstitute: {
    families: 'bread, flour, grain, pasta',
    foods: 'cauliflower, eggplant, lettuce, potato, zucchini',
  },
  /** Before the name of any animal, it takes its place: "seitan chicken". */
  meatAnalogue: { families: 'plant_protein', exceptions: 'tofu' },
  dairyProduct: { families: 'cheese, dairy', foods: 'ice cream' },
  eggProduct: { families: 'egg', foods: 'mayonnaise, meringue' },
  imitable: {
    foods: `burger, meatball, meatloaf, kofta, schnitzel, cutlet, wing, bolognese, shepherds pie, cottage pie,
      sloppy joe, goulash, rendang, rogan josh, birria, picadillo, carnitas, al pastor, bulgogi, cassoulet, blt`,
  },
}
