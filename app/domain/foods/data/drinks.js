export const SPIRITS = [
  { names: 'alcohol | liquor | booze | spirit | ethanol' },
  {
    names: `vodka | smirnoff | absolut | titos | grey goose, gin | tanqueray | beefeater | hendricks | bombay sapphire,
      rum | rhum | ron, tequila | patron | jose cuervo, mezcal | mescal, whiskey | whisky, brandy, cachaca, aquavit |
      akvavit, absinthe, ouzo, raki | arak, arrack, soju, shochu, baijiu, sotol, aguardiente, moonshine | everclear |
      poitin, bitters`,
    parent: 'alcohol',
  },
  {
    names: 'london dry gin | london dry, old tom gin | old tom, plymouth gin, genever | jenever, sloe gin',
    parent: 'gin',
  },
  {
    names: `white rum | light rum | silver rum | bacardi, dark rum | black rum, gold rum | aged rum | golden rum,
      spiced rum | captain morgan, overproof rum, jamaican rum, demerara rum, rhum agricole | agricole`,
    parent: 'rum',
  },
  { names: 'coconut rum | malibu', parent: 'rum', contains: 'coconut' },
  {
    names: `blanco tequila | tequila blanco | silver tequila, reposado | tequila reposado,
      anejo tequila | tequila anejo`,
    parent: 'tequila',
  },
  {
    names: `bourbon | jack daniels | jim beam | makers mark | wild turkey bourbon, rye whiskey | rye whisky, scotch |
      single malt | malt whisky | malt whiskey, irish whiskey | jameson, canadian whisky | crown royal, fireball`,
    parent: 'whiskey',
  },
  {
    names: `cognac | hennessy, armagnac, pisco, grappa, eau de vie | poire williams, metaxa,
      slivovitz | rakia | palinka`,
    parent: 'brandy',
  },
  { names: 'calvados | applejack | apple brandy', parent: 'brandy', contains: 'apple' },
  { names: 'kirsch | kirschwasser | cherry brandy', parent: 'brandy', contains: 'cherry' },
  { names: 'angostura bitters | angostura | aromatic bitters, peychauds bitters | peychaud', parent: 'bitters' },
  { names: '* bitters', parent: 'bitters', bases: 'orange, chocolate, celery, grapefruit, peach, walnut' },
]

export const LIQUEURS = [
  { names: 'liqueur | licor | schnapps | liquer | aperitivo | aperitif | digestif | amargo', parent: 'alcohol' },
  {
    names: `amaro | averna | montenegro | ramazzotti | nonino, campari, aperol, cynar, fernet | fernet branca, suze,
      picon, chartreuse, benedictine, galliano, strega, sambuca, pastis | pernod | ricard | anisette | herbsaint,
      jagermeister, malort, gran classico, ancho reyes, cardamaro, chinola, becherovka, kummel, pimms, southern comfort,
      licor 43, allspice dram | pimento dram, italicus, swedish punsch, elderflower liqueur | st germain |
      saint germain, creme de violette | creme yvette, creme de menthe, midori, creme de mure, creme de banane,
      creme de peche, creme de fraise, parfait amour`,
    parent: 'liqueur',
  },
  { names: 'orange liqueur', parent: 'liqueur', contains: 'orange' },
  { names: 'triple sec, cointreau, grand marnier, curacao | orange curacao, blue curacao', parent: 'orange liqueur' },
  { names: 'limoncello', parent: 'liqueur', contains: 'lemon' },
  {
    names: 'maraschino | maraschino liqueur | luxardo, cherry liqueur | cherry heering | heering',
    parent: 'liqueur',
    contains: 'cherry',
  },
  { names: 'creme de cassis | cassis', parent: 'liqueur', contains: 'blackcurrant' },
  { names: 'raspberry liqueur | chambord | framboise | creme de framboise', parent: 'liqueur', contains: 'raspberry' },
  { names: 'coffee liqueur | kahlua | tia maria | creme de cafe', parent: 'liqueur', contains: 'coffee' },
  { names: 'creme de cacao | chocolate liqueur', parent: 'liqueur', contains: 'cocoa' },
  { names: 'drambuie, krupnik | barenjager', parent: 'liqueur', contains: 'honey' },
  {
    names: 'amaretto | disaronno | almond liqueur, creme de noyaux | noyau, falernum',
    parent: 'liqueur',
    contains: 'almond',
  },
  { names: 'frangelico | hazelnut liqueur', parent: 'liqueur', contains: 'hazelnut' },
  { names: 'nocino | nocello | walnut liqueur', parent: 'liqueur', contains: 'walnut' },
  {
    names: 'irish cream | baileys, cream liqueur | amarula, rumchata | rum cream',
    parent: 'liqueur',
    contains: 'cream',
  },
  { names: 'advocaat | eierlikor, rompope', parent: 'liqueur', contains: 'egg', mayContain: 'milk' },
]

export const WINES = [
  { names: 'wine | vino | vin', parent: 'alcohol', contains: 'grape, sulfite' },
  {
    names: `red wine, white wine, rose wine | dry rose | sparkling rose, sparkling wine, sherry, port | porto, madeira,
      marsala, vermouth, dessert wine | sauternes | vin santo | ice wine | tokaji, moscato | muscat | moscatel, lillet,
      dubonnet, cocchi americano | cocchi, byrrh, quinquina, sangria, pinot, mulled wine | gluhwein | glogg, retsina`,
    parent: 'wine',
  },
  // Accents are ignored, so this is both the wine and the flower.
  { names: 'rose', mayContain: 'wine' },
  {
    names: `cabernet | cabernet sauvignon, merlot, pinot noir, shiraz | syrah, malbec, zinfandel, chianti | sangiovese,
      barolo, rioja | tempranillo, burgundy, bordeaux | claret, beaujolais, cotes du rhone | grenache, lambrusco,
      barbera, nebbiolo`,
    parent: 'red wine',
  },
  {
    names: `chardonnay | chablis, sauvignon blanc | sauvignon | sancerre, pinot grigio | pinot gris, riesling, muscadet,
      albarino, chenin blanc, gewurztraminer, viognier, soave, vinho verde`,
    parent: 'white wine',
  },
  { names: 'champagne, prosecco, cava, cremant, spumante', parent: 'sparkling wine' },
  { names: 'fino, manzanilla, amontillado, oloroso, pedro ximenez, cream sherry, palo cortado', parent: 'sherry' },
  {
    names: `dry vermouth | noilly prat, sweet vermouth | red vermouth | punt e mes | carpano | cinzano | martini rosso |
      cocchi di torino`,
    parent: 'vermouth',
  },
  { names: 'rice wine', nominalParent: 'wine', contains: 'alcohol, rice' },
  { names: 'sake, mirin | aji mirin, makgeolli, cheongju, michiu', parent: 'rice wine' },
  {
    names: 'shaoxing wine | shaoxing | shaohsing | shao hsing | shao xing | chinese cooking wine | huangjiu',
    parent: 'rice wine',
    contains: 'wheat',
  },
  { names: 'plum wine | umeshu', nominalParent: 'wine', contains: 'alcohol, plum' },
  { names: 'hard seltzer, hard lemonade, pulque, palm wine | palm toddy', parent: 'alcohol' },
  { names: 'mead', parent: 'alcohol', contains: 'honey' },
]

export const BEERS = [
  {
    names: 'beer | cerveza | heineken | budweiser | modelo',
    parent: 'alcohol',
    contains: 'barley',
    mayContain: 'wheat',
  },
  {
    names: 'lager | pilsner | pils, ale | pale ale | ipa, stout | guinness, porter, bock, saison, lambic, shandy',
    parent: 'beer',
  },
  { names: 'wheat beer | hefeweizen | witbier | weissbier', parent: 'beer', contains: 'wheat' },
  // Cider is alcoholic in the UK, and unfiltered apple juice in the US.
  { names: 'cider | cidre | sidra', contains: 'apple', mayContain: 'alcohol, sulfite' },
  { names: 'hard cider | dry cider | hard apple cider | scrumpy, perry', parent: 'cider', contains: 'alcohol' },
]

export const BEVERAGES = [
  { names: 'coffee, tea | tea bag | teabag | tea leaf, juice, soda | soft drink | soda pop, cordial, kombucha' },
  {
    names: `espresso | expresso, instant coffee | coffee granule | espresso powder, cold brew,
      coffee bean | espresso bean`,
    parent: 'coffee',
  },
  { names: 'latte, cappuccino, mocha, flat white, macchiato', contains: 'coffee, milk', isDish: true },
  {
    names: `black tea | earl grey | assam | darjeeling | lapsang souchong, green tea | sencha | hojicha, matcha, oolong,
      chai`,
    parent: 'tea',
  },
  { names: 'rooibos, herbal tea, yerba mate', nominalParent: 'tea' },
  {
    names: '* juice',
    parent: 'juice',
    bases: `orange, apple, grapefruit, pineapple, cranberry, pomegranate, tomato, grape, cherry, carrot, mango,
      passion fruit, blood orange, watermelon, beet, fruit`,
  },
  { names: 'apple cider | sweet cider', nominalParent: 'cider', contains: 'apple' },
  { names: 'vegetable juice | v 8', parent: 'juice', contains: 'tomato, celery' },
  { names: 'clamato', contains: 'clam, tomato', mayContain: 'celery' },
  { names: 'bloody mary mix', contains: 'tomato', mayContain: 'anchovy, celery' },
  { names: 'lemonade | bitter lemon, sour mix | sweet and sour mix', contains: 'lemon', isDish: true },
  { names: 'limeade, margarita mix, lime cordial', contains: 'lime' },
  { names: 'elderflower cordial', parent: 'cordial', contains: 'elderflower' },
  {
    names: `club soda | soda water | sparkling water | seltzer | seltzer water | carbonated water | fizzy water,
      tonic water | tonic, cola | coke | coca cola | pepsi, root beer | birch beer | sarsaparilla, cream soda,
      dr pepper, lemon lime soda | sprite | 7 up`,
    parent: 'soda',
  },
  { names: 'ginger ale, ginger beer', parent: 'soda', contains: 'ginger' },
  { names: 'coconut water', contains: 'coconut' },
  { names: 'hot chocolate | hot cocoa | drinking chocolate', contains: 'cocoa', mayContain: 'milk', isDish: true },
  { names: 'milkshake | milk shake', contains: 'milk', isDish: true },
  { names: 'eggnog | egg nog', contains: 'egg, milk', mayContain: 'alcohol', isDish: true },
  { names: 'horchata', mayContain: 'rice, milk, almond', isDish: true },
  { names: 'kvass', contains: 'rye' },
]

export const WATERS = [
  { names: 'water | agua, ice | ice cube' },
  { names: 'ice water | iced water | ice cold water, pasta water | pasta cooking water', parent: 'water' },
]
