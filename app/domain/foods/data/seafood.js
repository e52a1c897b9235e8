export const FISH = [
  { names: 'fish | pescado | pesce | poisson | machli | ikan', nominalParent: 'seafood' },
  { names: 'seafood', contains: 'fish, crustacean, mollusk' },
  { names: 'mixed seafood | seafood mix | frutti di mare | marisco | marinara mix', parent: 'seafood' },
  // Sea fish
  {
    names: `white fish | whitefish, cod | codfish | scrod | skrei, haddock, hake, pollock | pollack, coley | saithe,
      whiting, ling, lingcod, cusk, hoki | grenadier, pouting, halibut, flounder, fluke, plaice, sole | lemon sole |
      dover sole, turbot, brill, megrim, sand dab | sanddab, bass | sea bass | seabass | branzino | loup de mer |
      striped bass, chilean sea bass | toothfish, bream | sea bream | seabream | dorade | daurade | orata | porgy |
      scup, snapper | red snapper | huachinango, grouper | hapuku, rockfish | redfish | ocean perch, john dory | dory,
      gurnard, mullet | red mullet | rouget, mahi mahi | mahimahi | mahi | dorado, barramundi, tilefish, orange roughy |
      roughy, sablefish | black cod | butterfish, pomfret, pompano, croaker | corvina | red drum | meagre, flathead,
      trevally, wolffish, wrasse | tautog | blackfish, scorpionfish | rascasse, parrotfish, barracuda, cobia, garfish,
      milkfish | bangus, salmon | salmone | saumon, tuna | tunny | tonno | atun | maguro, mackerel | saba, sardine |
      pilchard | sardina, herring, sprat | brisling, anchovy | anchovie | anchoa | boquerones | acciughe | alici,
      whitebait | white bait, smelt | capelin, shad | hilsa, bluefish, bonito, yellowtail | hamachi | amberjack |
      kampachi | kingfish, wahoo | ono, marlin, opah, escolar, snoek, surmai`,
    parent: 'fish',
  },
  // Freshwater fish
  {
    names: `trout | steelhead, arctic char | char, tilapia, carp | rohu, perch, pike, walleye | pickerel, zander,
      crappie, bluegill, grayling, tench, burbot, snakehead`,
    parent: 'fish',
  },
  { names: 'scaleless fish', parent: 'fish' },
  {
    names: `catfish | basa | swai | pangasius | panga | bullhead, monkfish | anglerfish | lotte, swordfish,
      eel | unagi | anago | conger | elver, shark | dogfish | huss | rock salmon, skate | skate wing | ray | stingray,
      sturgeon, lamprey, pufferfish | fugu`,
    parent: 'scaleless fish',
  },
  {
    names: 'smoked salmon | lox | nova lox, gravlax | gravadlax | gravad lax, sockeye, coho, chinook',
    parent: 'salmon',
  },
  { names: 'albacore, yellowfin | ahi, bluefin, skipjack, bigeye, ventresca, mojama', parent: 'tuna' },
  { names: 'salt cod | bacalao | bacalhau | baccala | saltfish, stockfish, lutefisk', parent: 'cod' },
  { names: 'king mackerel', parent: 'mackerel' },
  { names: 'kipper | bloater, rollmop, matjes', parent: 'herring' },
  { names: 'smoked haddock | finnan haddie | arbroath smokie', parent: 'haddock' },
  { names: 'bonito flake | katsuobushi', parent: 'bonito' },
  { names: 'dried anchovy | niboshi | iriko | ikan bilis | myeolchi | shirasu', parent: 'anchovy' },
  { names: 'bombay duck, maldive fish, fish maw', parent: 'fish' },
  { names: 'roe | fish egg | fish roe', contains: 'fish' },
  {
    names: 'caviar, tobiko, masago, mentaiko | tarako, bottarga, tarama, lumpfish',
    parent: 'roe',
  },
  {
    names: `surimi | imitation crab | imitation crabmeat | crab stick | crabstick | seafood stick | kanikama | krab |
      kani`,
    nominalParent: 'crab',
    contains: 'fish',
    mayContain: 'crab, egg, wheat, soy',
  },
  {
    names: 'fish cake | fishcake | kamaboko | narutomaki | chikuwa | eomuk, fish ball, gefilte fish',
    parent: 'fish',
    mayContain: 'egg, wheat',
    isDish: true,
  },
  { names: 'salmon roe | ikura | salmon egg', parent: 'roe', contains: 'salmon' },
  { names: 'fish stick | fish finger', parent: 'fish', contains: 'wheat' },
  // Regional catches
  {
    names: `sheepshead, snook, tarpon, menhaden, alewife, black drum, petrale, rex sole, opakapaka, onaga, tripletail,
      tarakihi, warehou, kahawai, blue eye | trevalla, morwong, mulloway, luderick, kingklip, kabeljou, hammour,
      tambaqui, pirarucu | arapaima, pacu, robalo, merluza, mojarra, rawas, bangda, katla, bhetki, karimeen,
      galunggong | scad, lapu lapu, tinapa, saury | sanma, madai, hirame, shishamo, ayu, buri, cisco, vendace, gudgeon,
      barbel, chub, goby, sculpin, alfonsino, dentex`,
    parent: 'fish',
  },
]

export const SHELLFISH = [
  { names: 'shellfish | shell fish', nominalParent: 'seafood', contains: 'crustacean, mollusk' },
  { names: 'crustacean, mollusk | mollusc | bivalve | cephalopod | gastropod', nominalParent: 'shellfish' },
  {
    names: `shrimp | prawn | gamba | camaron | camarones | crevette | gamberi | ebi | jhinga | udang | goong | hipon |
      camarao | gamberetti | chingri, crab | cangrejo | aligue, lobster | langosta, crayfish | crawfish | crawdad |
      yabby | marron, langoustine | scampi | langostino | dublin bay prawn, krill, moreton bay bug | balmain bug,
      barnacle | percebes`,
    parent: 'crustacean',
  },
  {
    names: 'jumbo shrimp | king prawn | tiger prawn | tiger shrimp, dried shrimp | hae bee, rock shrimp, bay shrimp',
    parent: 'shrimp',
  },
  {
    names: 'crabmeat | crab meat | lump crab, king crab, snow crab, dungeness, blue crab, soft shell crab, stone crab',
    parent: 'crab',
  },
  { names: 'lobster tail, spiny lobster | rock lobster | langouste, tomalley', parent: 'lobster' },
  {
    names: `clam | vongole | almeja, mussel | moule | cozze | mejillon, oyster, scallop | coquille saint jacques |
      coquille st jacques | hotate, cockle, whelk, periwinkle | winkle, conch | scungilli, abalone | paua, limpet,
      snail | escargot, squid | calamari | calamar | calamares | chipirones | ika, octopus | pulpo | polpo | octopi |
      tako, cuttlefish | sepia | seppia`,
    parent: 'mollusk',
  },
  { names: 'littleneck | little neck, cherrystone, quahog, razor clam, manila clam, geoduck, pipi', parent: 'clam' },
  { names: 'sea scallop | king scallop, bay scallop | queen scallop, conpoy', parent: 'scallop' },
  { names: 'squid ink | cuttlefish ink | nero di seppia', contains: 'squid' },
  // Not crustaceans or mollusks, but sold with them and often avoided with them.
  {
    names: 'sea urchin | uni, sea cucumber, sea squirt, jellyfish',
    contains: 'slaughter product',
    mayContain: 'mollusk',
  },
  { names: 'steamer clam | steamers, surf clam | hokkigai, palourde, tellina, tuatua, asari', parent: 'clam' },
  { names: 'mantis shrimp, carabinero, spot prawn | amaebi', parent: 'shrimp' },
  { names: 'spider crab, mud crab, brown crab, jonah crab | peekytoe', parent: 'crab' },
]
