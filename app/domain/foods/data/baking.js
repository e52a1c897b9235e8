export const SWEETENERS = [
  { names: 'sugar | azucar | sucrose, syrup, sweetener | sugar substitute, honey | miel' },
  {
    names: `granulated sugar | white sugar | cane sugar, superfine sugar | caster sugar | castor sugar, brown sugar,
      powdered sugar | confectioner sugar | icing sugar | icing mixture, raw sugar | turbinado | demerara,
      palm sugar | gula melaka, jaggery | gur, piloncillo | panela | rapadura,
      sanding sugar | coarse sugar | pearl sugar, sugar cube, rock sugar, jam sugar | preserving sugar, maple sugar,
      date sugar`,
    parent: 'sugar',
  },
  { names: 'light brown sugar, dark brown sugar, muscovado', parent: 'brown sugar' },
  { names: '* sugar', parent: 'sugar', bases: 'coconut, vanilla, cinnamon' },
  {
    names: `maple syrup | maple, agave | agave nectar | agave syrup, golden syrup, molasses | treacle | blackstrap,
      glucose | glucose syrup | liquid glucose | dextrose, pancake syrup, sorghum syrup, cane syrup, invert sugar`,
    parent: 'syrup',
  },
  {
    names: 'simple syrup | sugar syrup | gomme | gum syrup | rich syrup | demerara syrup',
    parent: 'syrup',
    contains: 'sugar',
  },
  { names: 'grenadine, pomegranate molasses', parent: 'syrup', contains: 'pomegranate' },
  { names: 'rice malt syrup | rice malt', parent: 'syrup', contains: 'rice', mayContain: 'barley' },
  { names: 'orgeat | orzata', parent: 'syrup', contains: 'almond' },
  {
    names: '* syrup',
    parent: 'syrup',
    bases: `corn, rice, brown rice, date, honey, ginger, vanilla, cinnamon, raspberry, passion fruit, pineapple,
      chocolate`,
  },
  { names: 'honeycomb | comb honey, hot honey, manuka', parent: 'honey' },
  {
    names: `stevia, erythritol | swerve, xylitol, monk fruit | monkfruit, allulose, sucralose | splenda, aspartame,
      fructose`,
    parent: 'sweetener',
  },
  { names: 'malt | malted | malt extract | malt syrup | malt powder | barley malt', contains: 'barley' },
]

export const BAKING_SUPPLIES = [
  {
    names: `baking powder, baking soda | bicarbonate of soda | bicarb | bicarb soda | sodium bicarbonate | bread soda,
      cream of tartar, yeast, xanthan gum | xanthan | xantham gum, guar gum, agar | agar agar | kanten, pectin |
      fruit pectin, carrageenan, citric acid, malic acid, ascorbic acid, lactic acid, lye | lye water | kansui,
      pickling lime | slaked lime, food coloring | food colouring | food color | food colour | food dye, glycerin |
      glycerine, koji, gold leaf, vegetable rennet | microbial rennet, rose water | rosewater, kewra, caramel color |
      caramel colour | caramel coloring`,
  },
  { names: 'orange blossom water | orange flower water | orange blossom' },
  {
    names: `active dry yeast | dry yeast | dried yeast,
      instant yeast | fast action yeast | rapid rise yeast | quick yeast | bread machine yeast,
      fresh yeast | cake yeast, nutritional yeast | nooch`,
    parent: 'yeast',
  },
  { names: 'brewers yeast | beer yeast', parent: 'yeast', mayContain: 'barley' },
  { names: 'sourdough starter | starter | sourdough discard, poolish | biga', contains: 'wheat, yeast' },
  { names: 'vanilla | bourbon vanilla' },
  { names: 'vanilla extract | vanilla essence', parent: 'vanilla', mayContain: 'alcohol' },
  { names: 'vanilla bean | vanilla pod, vanilla bean paste | vanilla paste', parent: 'vanilla' },
  {
    names: '* extract | * essence',
    bases: 'almond, lemon, orange, peppermint, mint, coconut, coffee, hazelnut, anise, pandan',
    mayContain: 'alcohol',
  },
  { names: 'rum extract | rum essence | brandy extract', mayContain: 'alcohol' },
  { names: 'cocoa | cacao | cocoa bean | cacao bean' },
  {
    names: `cocoa powder | cacao powder, cocoa nib | cacao nib, cocoa butter | cacao butter,
      cocoa mass | cocoa liquor | chocolate liquor`,
    parent: 'cocoa',
  },
  { names: 'chocolate | choc | couverture', contains: 'cocoa', mayContain: 'milk, soy' },
  {
    names: `dark chocolate | bittersweet chocolate | plain chocolate, semisweet chocolate | semi sweet chocolate,
      unsweetened chocolate | baking chocolate, mexican chocolate,
      chocolate chip | choc chip | chocolate chunk | chocolate morsel | chocolate button | morsel`,
    parent: 'chocolate',
  },
  { names: 'milk chocolate, white chocolate, ruby chocolate', parent: 'chocolate', contains: 'milk' },
  {
    names: '* chip | * chunk',
    parent: 'chocolate chip',
    bases: 'milk chocolate, white chocolate, dark chocolate, semisweet chocolate',
  },
  {
    names: 'candy melt | almond bark | candy coating | melting wafer, butterscotch chip',
    contains: 'milk',
    mayContain: 'soy',
  },
  { names: 'peanut butter chip', contains: 'peanut, milk', mayContain: 'soy' },
  {
    names: 'sprinkles | jimmies | nonpareils | hundreds and thousands',
    contains: 'sugar',
    mayContain: 'soy, wheat, shellac',
  },
  { names: 'fondant | sugar paste | sugarpaste | gum paste', contains: 'sugar', mayContain: 'gelatin' },
  {
    names: `cake mix, brownie mix, muffin mix, cookie mix, pancake mix | waffle mix,
      baking mix | bisquick | biscuit mix, cornbread mix | corn muffin mix | jiffy mix`,
    contains: 'wheat',
    mayContain: 'milk, egg, soy',
  },
  { names: 'pudding mix, custard powder', contains: 'cornstarch', mayContain: 'milk' },
  { names: 'meringue powder', contains: 'egg' },
  { names: 'mincemeat | fruit mince', contains: 'raisin', mayContain: 'suet, almond, brandy, wheat' },
  { names: '* pie filling', bases: 'apple, cherry, blueberry, pumpkin, peach, strawberry' },
  { names: '* egg', nominalParent: 'egg', bases: 'flaxseed, chia seed' },
  { names: 'egg replacer', nominalParent: 'egg' },
  { names: 'protein powder', mayContain: 'whey, soy, pea' },
  { names: 'lecithin', mayContain: 'soy' },
  { names: '* lecithin', nominalParent: 'lecithin', bases: 'soy, sunflower seed' },
  {
    names: `sulfite | sulphite | sulfur dioxide | sulphur dioxide | metabisulfite | metabisulphite | bisulfite |
      bisulphite | campden tablet`,
  },
  // These two group what is not meat, fish, milk, egg or honey but still matters to vegans or to vegetarians.
  { names: 'animal product, slaughter product' },
  {
    names: 'beeswax, royal jelly, bee pollen, propolis, shellac | confectioner glaze, lanolin',
    parent: 'animal product',
  },
  { names: 'rennet | animal rennet, carmine | cochineal, pepsin', parent: 'slaughter product' },
  { names: 'gelatin | gelatine, aspic, collagen', parent: 'slaughter product', mayContain: 'pork, beef' },
  { names: '* gelatin | * gelatine | * collagen', nominalParent: 'gelatin', bases: 'beef, fish' },
  { names: 'isinglass', contains: 'fish' },
  { names: 'bakers ammonia | baking ammonia | hartshorn, gum arabic, tragacanth | tylose, activated charcoal, hops' },
]
