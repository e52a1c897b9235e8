export const OILS = [
  { names: 'oil | aceite' },
  {
    names: `vegetable oil | neutral oil | cooking oil | salad oil | frying oil, canola oil | canola | rapeseed oil | rapeseed,
      grapeseed oil | grape seed oil | grapeseed, safflower oil | safflower, palm oil | dende, cottonseed oil, argan oil,
      cooking spray | nonstick spray | non stick spray | oil spray | spray oil`,
    parent: 'oil',
  },
  { names: 'baking spray', parent: 'cooking spray', mayContain: 'wheat, soy' },
  { names: 'olive oil', parent: 'oil', contains: 'olive' },
  { names: 'extra virgin olive oil | evoo | virgin olive oil', parent: 'olive oil' },
  {
    names: '* oil',
    parent: 'oil',
    bases: `sesame, peanut, coconut, sunflower seed, corn, soy, avocado,
      nut, mustard, flaxseed, hemp seed, pumpkin seed, wheat germ, truffle, garlic, chile, lemon, orange, peppermint, shiso`,
  },
  { names: '* oil', nominalParent: 'nut oil', bases: 'walnut, hazelnut, almond, macadamia, pistachio, pecan' },
  { names: 'til oil', parent: 'sesame oil' },
  { names: 'rice bran oil', parent: 'oil', contains: 'rice' },
  { names: 'mct oil', parent: 'oil', mayContain: 'coconut' },
  { names: 'rayu | la yu', parent: 'oil', contains: 'sesame, chile' },
  { names: 'wok oil | stir fry oil', parent: 'oil', mayContain: 'sesame, peanut, soy' },
  {
    names: 'shortening | vegetable shortening | crisco | trex | copha | vanaspati | vegetable ghee | vegetable lard',
    mayContain: 'soy',
  },
  { names: 'shea butter | mango butter' },
  { names: 'lard | manteca | pork fat | strutto, bacon fat | bacon grease | bacon dripping', contains: 'pork' },
  { names: 'tallow | beef dripping | beef fat', contains: 'beef' },
  { names: 'suet', contains: 'beef', mayContain: 'wheat' },
  { names: 'vegetable suet', nominalParent: 'suet', mayContain: 'wheat' },
  { names: 'schmaltz | chicken fat', contains: 'chicken' },
  { names: '* fat', bases: 'duck, goose' },
  { names: 'animal fat', contains: 'meat', mayContain: 'pork, beef' },
]

export const VINEGARS = [
  { names: 'vinegar | vinagre' },
  { names: 'white vinegar | distilled vinegar | spirit vinegar | alcohol vinegar, cane vinegar', parent: 'vinegar' },
  { names: 'apple cider vinegar | cider vinegar | apple vinegar | acv', parent: 'vinegar', contains: 'apple' },
  { names: 'rice vinegar | rice wine vinegar | sushi vinegar', parent: 'vinegar', contains: 'rice' },
  { names: 'wine vinegar, balsamic vinegar | balsamic | balsamico', parent: 'vinegar', contains: 'grape, sulfite' },
  {
    names:
      'red wine vinegar, white wine vinegar, sherry vinegar | sherry wine vinegar, champagne vinegar | prosecco vinegar | chardonnay vinegar',
    parent: 'wine vinegar',
  },
  { names: 'balsamic glaze | balsamic reduction | balsamic cream, white balsamic', parent: 'balsamic vinegar' },
  { names: 'malt vinegar', parent: 'vinegar', contains: 'barley' },
  { names: 'black vinegar | chinkiang | zhenjiang', parent: 'vinegar', contains: 'rice', mayContain: 'wheat' },
  { names: 'verjuice | verjus', contains: 'grape', mayContain: 'sulfite' },
  { names: '* vinegar', parent: 'vinegar', bases: 'coconut, raspberry, tarragon' },
]
