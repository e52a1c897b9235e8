export const SPICES = [
  { names: 'spice, seasoning | spice mix | spice blend | seasoning mix | seasoning blend | spice rub | dry rub, salt' },
  {
    names: `kosher salt, sea salt, table salt | fine salt,
      flaky salt | flaky sea salt | sea salt flake | maldon | fleur de sel, rock salt | coarse salt,
      himalayan salt | pink salt, black salt | kala namak, smoked salt, curing salt | prague powder,
      pickling salt | canning salt, saline solution | saline`,
    parent: 'salt',
  },
  { names: '* salt', parent: 'salt', bases: 'celery, garlic, onion, truffle' },
  { names: 'black pepper | pepper | ground pepper | cracked pepper | kali mirch' },
  {
    names: 'peppercorn | black peppercorn | pepper corn, white pepper | white peppercorn, green peppercorn',
    parent: 'black pepper',
  },
  { names: 'lemon pepper', contains: 'lemon, black pepper' },
  {
    names: `cumin | jeera | comino, cinnamon | cassia | canela | dalchini, nutmeg | nut meg | jaiphal, mace, clove |
      laung, allspice | all spice | allspice berry | pimento berry, cardamom | cardamon | elaichi, turmeric | haldi |
      tumeric, saffron | kesar, star anise, anise | aniseed | anise seed, caraway | caraway seed, fenugreek | methi |
      fenugreek seed, nigella | nigella seed | kalonji | black onion seed | black cumin, ajwain | carom | carom seed,
      sumac | sumach, asafoetida | asafetida | hing, juniper berry | juniper, annatto | achiote | annatto seed,
      licorice root | liquorice root, sichuan pepper | szechuan pepper | sichuan peppercorn | szechuan peppercorn |
      sansho | sansho pepper, long pepper, grain of paradise, msg | monosodium glutamate | ajinomoto, liquid smoke,
      mastic, tonka bean, wattleseed, pine pollen`,
    parent: 'spice',
  },
  // Without a qualifier this is the seed in the US and the leaf elsewhere.
  { names: 'coriander | dhania', mayContain: 'cilantro' },
  { names: 'coriander seed, ground coriander | coriander powder | dhania powder', nominalParent: 'coriander' },
  // Pink peppercorns are in the cashew family, and cross-react with it.
  { names: 'pink peppercorn | pink pepper', mayContain: 'cashew' },
  { names: 'cumin seed', parent: 'cumin' },
  { names: 'cinnamon stick | cinnamon quill | cassia bark', parent: 'cinnamon' },
  { names: 'cardamom pod | green cardamom, cardamom seed, black cardamom', parent: 'cardamom' },
  { names: 'ground ginger | ginger powder | dried ginger | powdered ginger', parent: 'ginger' },
  { names: 'garlic powder | granulated garlic | garlic granule | powdered garlic', parent: 'garlic' },
  { names: 'onion powder | granulated onion | onion granule, onion flake | dried onion', parent: 'onion' },
  { names: 'fennel seed | saunf | ground fennel, fennel pollen', parent: 'fennel' },
  { names: 'celery seed', parent: 'celery' },
  { names: 'dill seed', parent: 'dill' },
  { names: 'amchur | amchoor | mango powder', contains: 'mango' },
  { names: 'anardana', contains: 'pomegranate' },
  { names: 'mahlab | mahleb | mahlepi', contains: 'cherry' },
  { names: 'dried lime | black lime | loomi', parent: 'lime' },
  {
    names: 'mustard seed | rai | kadugu, mustard powder | dry mustard | ground mustard | mustard flour',
    parent: 'mustard',
  },
  {
    names: `cayenne | cayenne pepper | ground red pepper, paprika | pimenton, red pepper flake | chili flake |
      chilli flake | chile flake | crushed red pepper | crushed red pepper flake | pepper flake | hot pepper flake |
      red chili flake | red chilli flake | red chile flake | chili pepper flake | red chili pepper flake | peperoncino,
      chili powder | chilli powder | chile powder | red chili powder | red chilli powder | red pepper powder,
      kashmiri chili | kashmiri chilli, espelette | espelette pepper | piment despelette, ancho | ancho pepper,
      guajillo | guajillo pepper, pasilla, chipotle | chipotle pepper | morita, cascabel, mulato, chile de arbol |
      arbol, piri piri | peri peri`,
    parent: 'chile',
  },
  { names: 'gochugaru, aleppo pepper | pul biber, urfa biber | urfa pepper', parent: 'red pepper flake' },
  { names: 'smoked paprika, sweet paprika, hot paprika', parent: 'paprika' },
  {
    names: 'curry powder | madras curry | vadouvan',
    contains: 'turmeric, cumin, coriander seed',
    mayContain: 'mustard, chile, celery, fenugreek',
  },
  { names: 'masala', contains: 'cumin, coriander seed' },
  { names: 'garam masala', parent: 'masala', contains: 'cinnamon, cardamom, clove, black pepper' },
  {
    names: 'chaat masala, tandoori masala, biryani masala, pav bhaji masala, meat masala | chicken masala powder',
    parent: 'masala',
    contains: 'chile',
  },
  {
    names: 'sambar powder | sambar masala | sambhar powder, rasam powder',
    contains: 'chile, lentil',
    mayContain: 'mustard',
  },
  { names: 'panch phoron | panch phoran | panch puran', contains: 'mustard, fenugreek, fennel, cumin, nigella' },
  {
    names: 'five spice | five spice powder | 5 spice | chinese five spice',
    contains: 'star anise, cinnamon, clove, fennel',
  },
  {
    names: `pumpkin pie spice | pumpkin spice | pie spice, apple pie spice, mixed spice, gingerbread spice |
      speculaas spice, chai spice | chai masala, quatre epices`,
    contains: 'cinnamon, nutmeg, ginger, clove',
  },
  {
    names: `ras el hanout, baharat | seven spice, berbere, advieh, hawaij, shawarma spice | shawarma seasoning,
      jerk seasoning | jerk spice`,
    contains: 'black pepper',
    mayContain: 'cumin, cinnamon, chile',
  },
  { names: 'zaatar | zatar | za atar | zahtar | zaatar spice', contains: 'sesame, sumac, thyme', mayContain: 'wheat' },
  { names: 'dukkah | duqqa | dukka', contains: 'sesame, hazelnut', mayContain: 'almond, pistachio, peanut' },
  { names: 'gomasio | gomashio', contains: 'sesame' },
  { names: 'furikake', contains: 'sesame, nori', mayContain: 'bonito, egg, soy' },
  { names: 'shichimi togarashi | togarashi | shichimi | nanami', contains: 'sesame, chile, nori, orange' },
  {
    names: `everything bagel seasoning | everything seasoning | everything bagel spice | bagel seasoning |
      everything but the bagel`,
    contains: 'sesame, poppy seed, garlic, onion',
  },
  {
    names: 'italian seasoning | italian herb, herbes de provence | herb de provence',
    nominalParent: 'herb',
    contains: 'thyme, oregano, rosemary',
  },
  { names: 'poultry seasoning', contains: 'sage, thyme', mayContain: 'celery' },
  {
    names: 'old bay | old bay seasoning | seafood seasoning | crab boil | shrimp boil seasoning',
    contains: 'celery, paprika',
    mayContain: 'mustard',
  },
  { names: 'pickling spice', contains: 'mustard, coriander seed, allspice' },
  { names: 'tajin | chili lime seasoning', parent: 'seasoning', contains: 'chile, lime' },
  {
    names: `taco seasoning, fajita seasoning, cajun seasoning | cajun spice | creole seasoning | blackening seasoning |
      tony chacheres, steak seasoning | steak rub | steak spice | burger seasoning, barbecue rub | bbq rub |
      bbq seasoning | rib rub, seasoned salt | seasoning salt, adobo seasoning, sazon, all purpose seasoning,
      greek seasoning`,
    parent: 'seasoning',
    contains: 'garlic',
    mayContain: 'onion, chile, celery, mustard, wheat',
  },
  { names: 'ranch seasoning | ranch mix | ranch dressing mix | ranch powder', contains: 'buttermilk, garlic, onion' },
  { names: 'chicken salt', mayContain: 'chicken, wheat, celery' },
  { names: 'goda masala, podi', contains: 'chile', mayContain: 'sesame, peanut, coconut' },
  { names: 'thandai', contains: 'almond', mayContain: 'cashew, pistachio, milk' },
]
