export const HERBS = [
  { names: 'herb | mixed herb' },
  {
    names: `parsley | prezzemolo, basil, thyme, rosemary, sage, oregano, marjoram, tarragon, dill | dill weed |
      dillweed, mint | pudina, chive, chervil, lovage, summer savory | winter savory | dried savory, salam leaf |
      daun salam, bay leaf | bay | laurel | tej patta, lemongrass | lemon grass, lemon balm, lemon verbena | verbena,
      curry leaf | kadi patta, pandan | screwpine, shiso | perilla, mitsuba, epazote, culantro | recao, hoja santa,
      vietnamese coriander | rau ram | laksa leaf, hyssop, borage, angelica, lavender, chamomile | camomile, hibiscus,
      elderflower, rose petal | rosebud | rose bud, jasmine flower, edible flower, nasturtium, violet, marigold |
      calendula, lemon myrtle, milk thistle, wormwood, gentian`,
    parent: 'herb',
  },
  { names: 'flat leaf parsley | italian parsley | continental parsley, curly parsley', parent: 'parsley' },
  { names: 'thai basil, holy basil | tulsi, lemon basil', parent: 'basil' },
  { names: 'lemon thyme', parent: 'thyme' },
  { names: 'mexican oregano', parent: 'oregano' },
  { names: 'spearmint, peppermint', parent: 'mint' },
  { names: 'garlic chive | chinese chive | nira', parent: 'chive' },
  { names: 'fenugreek leaf | kasuri methi | kasoori methi | methi leaf', parent: 'fenugreek' },
  { names: 'bouquet garni', contains: 'thyme, bay leaf, parsley', mayContain: 'celery' },
  { names: 'fines herbes', contains: 'parsley, chive, tarragon, chervil' },
  {
    names: `cilantro | fresh coriander | coriander leaf | chinese parsley | coriander sprig | coriander stem |
      coriander stalk | coriander root | chopped coriander | bunch coriander | bunch of coriander | handful coriander |
      handful of coriander | hara dhania`,
    parent: 'herb',
    contains: 'coriander',
  },
  { names: 'fennel frond', parent: 'herb', contains: 'fennel' },
  { names: 'makrut lime leaf | kaffir lime leaf | lime leaf', parent: 'herb', contains: 'makrut lime' },
]
