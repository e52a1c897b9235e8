export const NUTS = [
  { names: 'nut | nut meat | nutmeat', contains: 'tree nut', mayContain: 'peanut' },
  { names: 'mixed nut | nut mix', parent: 'nut' },
  {
    names: `tree nut, peanut | groundnut | monkey nut | goober | arachis | cacahuete | cacahuate | moongphali |
      mungfali | beer nut | mani | shengdana | kacang tanah | moongfali | pea nut | amendoim | arachide`,
    nominalParent: 'nut',
  },
  {
    names: `almond | badam | almendra | amande | damande | mandorle | amendoa, walnut | akhrot | noci | nueces, pecan,
      cashew | kaju | cashewnut, pistachio | pista, hazelnut | filbert | cobnut | hazel nut | noisette | nocciola |
      avellana, macadamia | queensland nut, brazil nut, pine nut | pinenut | pignoli | pignolia | pinoli | pine kernel |
      pinon | chilgoza, chestnut | marron glace | castagna, hickory nut, pili nut, candlenut | candle nut | kemiri |
      kukui, beechnut | beech nut, ginkgo nut, chironji | charoli, shea nut, apricot kernel`,
    parent: 'tree nut',
  },
  { names: 'sliced almond | flaked almond | almond flake, slivered almond, marcona', parent: 'almond' },
  { names: 'black walnut', parent: 'walnut' },
  { names: '* meat', bases: 'walnut, pecan' },
]

export const SEEDS = [
  { names: 'seed' },
  { names: 'mixed seed | seed mix', parent: 'seed', mayContain: 'sesame, sunflower seed, pumpkin seed, flaxseed' },
  {
    names: `sesame | sesame seed | benne | benne seed | til seed | gingelly | ajonjoli | goma | simsim | white til |
      black til | ellu | sesamum | seasame | irigoma | surigoma | kkaesogeum, sunflower seed | sunflower |
      sunflower kernel, flaxseed | flax | flax seed | linseed, chia seed | chia, hemp seed | hemp | hemp heart |
      hempseed, poppy seed | poppyseed | poppy | khus khus, melon seed | egusi | magaz, lotus seed | makhana | fox nut,
      basil seed | sabja, psyllium | psyllium husk | isabgol, kola nut | cola nut`,
    parent: 'seed',
  },
  { names: 'pumpkin seed | pepita', parent: 'seed', contains: 'pumpkin' },
  { names: 'black sesame | black sesame seed', parent: 'sesame' },
]
