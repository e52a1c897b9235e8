export const MEATS = [
  { names: 'meat | carne | gosht', isCut: true },
  {
    names: `chops, rib, loin, tenderloin, shank, cutlet | escalope | scaloppine | scallopini, liver, kidney, tongue,
      tripe, ground meat | minced meat | mince | keema | qeema | kheema, stew meat | stewing meat, sweetbread, offal,
      soup bone | neck bone | carcass, dripping | pan dripping, schnitzel, kebab meat | doner | gyro meat`,
    parent: 'meat',
    mayContain: 'pork, beef',
    isCut: true,
  },
  { names: 'fillet | filet', mayContain: 'fish, beef', isCut: true },
  { names: 'red meat', parent: 'meat', contains: 'beef' },
  { names: 'blood', parent: 'slaughter product' },
  {
    names: 'deli meat | lunch meat | lunchmeat | cold cut | charcuterie | salumi | cured meat',
    parent: 'meat',
    mayContain: 'pork',
  },
  { names: 'jerky, slim jim, pemmican', parent: 'meat', mayContain: 'beef, soy sauce' },
  {
    names: 'pate | liver pate | terrine, rillettes',
    parent: 'meat',
    mayContain: 'pork, milk, egg, brandy',
    isDish: true,
  },
  {
    names: 'meatball | meat ball | albondiga | polpette, meatloaf | meat loaf, rissole, kofta | kofte | kefta',
    parent: 'meat',
    mayContain: 'beef, pork, wheat, egg, milk',
    isDish: true,
  },
  {
    names: '* meatball | * meatloaf',
    nominalParent: 'meatball',
    bases: 'chicken, turkey, beef, lamb',
    mayContain: 'wheat, egg, milk',
    isDish: true,
  },
  {
    names: `* sausage | * hot dog | * kielbasa | * chorizo | * salami | * pepperoni | * frank | * andouille |
      * italian sausage | * breakfast sausage`,
    nominalParent: 'sausage',
    bases: 'chicken, turkey, beef, lamb, venison, duck',
    mayContain: 'pork, wheat, sulfite',
  },
  {
    names: '* bacon | * rasher | rasher * bacon | rasher of * bacon',
    nominalParent: 'bacon',
    bases: 'turkey, beef, duck',
  },
  { names: '* ham | * pastrami | * prosciutto', nominalParent: 'ham', bases: 'turkey, duck' },
  { names: 'brain, intestine | tripas, lengua, forcemeat, potted meat, tendon', parent: 'meat' },

  {
    names: 'insect, cricket | cricket flour, mealworm, grasshopper | chapulines',
    parent: 'slaughter product',
    mayContain: 'crustacean',
  },
]

export const BEEF = [
  { names: 'beef | ox | boeuf | wagyu', parent: 'meat' },
  {
    names: 'steak | beefsteak | bistec, sirloin, brisket, rump, burger | hamburger | patty | beefburger',
    parent: 'beef',
    isCut: true,
  },
  {
    names: `ribeye | rib eye | rib steak | scotch fillet | entrecote | delmonico,
      strip steak | new york strip | striploin | strip loin | ny strip, t bone, porterhouse,
      flank steak | flank | bavette | london broil, skirt steak | arrachera, hanger steak | onglet,
      flat iron | flatiron, flap steak | flap meat, round steak, cube steak | minute steak,
      chuck steak | braising steak | stewing steak | blade steak, tomahawk steak, picanha, tri tip,
      filet mignon | fillet steak | eye fillet | tournedos | chateaubriand`,
    parent: 'steak',
  },
  {
    names: `ground beef | minced beef | beef mince | hamburger meat | ground chuck | ground sirloin | ground round,
      chuck roast | chuck | pot roast, top round | bottom round | eye of round | round roast | topside | silverside |
      eye round, prime rib | rib roast | standing rib, short rib | flanken | galbi | kalbi, beef tenderloin |
      beef fillet, stewing beef | beef stew meat | gravy beef, beef shank | beef shin | shin, oxtail | ox tail,
      roast beef, corned beef | salt beef | bully beef, pastrami, bresaola, biltong, cecina, basturma | pastirma,
      sucuk | sujuk, bone marrow | marrow bone | marrowbone, veal | calf | vitello, carne asada, barbacoa, machaca,
      burnt ends`,
    parent: 'beef',
  },
  { names: 'osso buco | ossobuco | osso bucco | veal shank, ground veal | veal mince', parent: 'veal' },
  // In the UK this is a vegetable.
  { names: 'marrow', mayContain: 'beef' },
]

export const PORK = [
  { names: 'pork | pig | hog | cerdo | puerco', parent: 'meat' },
  {
    names: `ground pork | minced pork | pork mince, pork chop | chuleta, pork loin, pork tenderloin | pork fillet,
      pork belly | belly pork, pork shoulder | pork butt | boston butt | picnic shoulder, pork rib | spare rib |
      sparerib | baby back rib | baby back | st louis rib | country style rib, pulled pork, trotter, chitterling |
      chitlin, carnitas, pernil, lechon, porchetta, pork rind | chicharron | chicharrones | crackling | pork scratching,
      salt pork, fatback | fat back, caul fat, bacon | tocineta, ham | jamon | jambon, pancetta, guanciale, lardo,
      coppa | capicola | capocollo | gabagool, lomo, lonza, spam | luncheon meat, scrapple, head cheese | brawn,
      tocino`,
    parent: 'pork',
  },
  {
    names: 'char siu | chashu | char siew',
    parent: 'pork',
    contains: 'soy sauce',
    mayContain: 'honey, sesame',
    isDish: true,
  },
  {
    names: 'streaky bacon | rasher, canadian bacon | back bacon | peameal bacon, lardon | lardoon, bacon bit',
    parent: 'bacon',
  },
  {
    names: `prosciutto | parma ham | proscuitto | presunto, serrano ham | jamon serrano, iberico, speck, culatello,
      gammon, tasso, ham hock | hock | ham bone, country ham, black forest ham`,
    parent: 'ham',
  },
  {
    names: 'sausage | wurst | salchicha | salsiccia | saucisse | salsicha',
    parent: 'pork',
    mayContain: 'wheat, sulfite',
  },
  {
    names: `italian sausage | italian link, breakfast sausage | jimmy dean, sausage meat | sausagemeat, banger | snag,
      chipolata, cumberland sausage, bratwurst | brat, knockwurst | knackwurst, weisswurst, kielbasa | polish sausage |
      kabanos | kransky, andouille, andouillette, boudin, linguica, longaniza | longganisa, butifarra | botifarra,
      cotechino, saveloy, liverwurst | braunschweiger, smoked sausage, cocktail sausage | little smokies | lil smokies,
      sausage casing | hog casing`,
    parent: 'sausage',
  },
  { names: 'chinese sausage | lap cheong | lap chong', parent: 'sausage', contains: 'soy sauce' },
  {
    names: 'hot dog | hotdog | frankfurter | frank | wiener',
    nominalParent: 'sausage',
    contains: 'meat',
    mayContain: 'pork, beef, wheat, mustard, milk',
  },
  {
    names: 'chorizo | chourico, nduja, sobrasada, pepperoni',
    nominalParent: 'sausage',
    contains: 'pork, paprika',
    mayContain: 'milk',
  },
  {
    names: `salami | salame | saucisson, soppressata | sopressata, finocchiona, fuet, salchichon,
      bologna | baloney | polony, cervelat`,
    nominalParent: 'sausage',
    contains: 'pork',
    mayContain: 'milk, beef',
  },
  { names: 'mortadella', nominalParent: 'sausage', contains: 'pork', mayContain: 'pistachio, milk' },
  {
    names: 'black pudding | blood sausage | blood pudding | morcilla | boudin noir',
    parent: 'sausage',
    contains: 'blood',
    mayContain: 'barley',
  },
  { names: 'white pudding', parent: 'sausage', contains: 'oat' },
  {
    names: `toulouse sausage, lincolnshire sausage, lorne sausage, morteau, chistorra | txistorra, luganega, zampone,
      boerewors, mettwurst, falukorv, sai ua, hot link, cabanossi | cabana | kabana, alheira, goetta`,
    parent: 'sausage',
  },
  {
    names: `kassler, rousong, bak kwa, ventreche, jowl, pork roll | taylor ham, samgyeopsal, cha lua, lap yuk, sisig,
      salo`,
    parent: 'pork',
  },
]

export const LAMB = [
  { names: 'lamb | mutton | hogget | sheep | agneau | cordero, goat | cabrito | chevon', parent: 'meat' },
  {
    names: `ground lamb | minced lamb | lamb mince, lamb chop | lamb cutlet, leg of lamb | lamb leg,
      rack of lamb | lamb rack, lamb shoulder | shoulder of lamb, lamb shank, lamb neck, backstrap,
      merguez | merguez sausage`,
    parent: 'lamb',
  },
  { names: 'haggis', parent: 'lamb', contains: 'oat, suet' },
]

export const POULTRY = [
  { names: 'poultry | fowl', parent: 'meat' },
  {
    names: `chicken | pollo | poulet | murgh | hen | frango, turkey, duck | duckling | canard, goose | geese, quail,
      pheasant, partridge, grouse, guinea fowl | guinea hen | pintade, mallard, snipe, ptarmigan, pigeon | squab,
      woodcock, ostrich, emu, turducken`,
    parent: 'poultry',
  },
  {
    names: `chicken breast | chicken fillet | chicken cutlet | pechuga, chicken thigh, chicken wing | drumette |
      wingette, chicken drumstick, chicken leg | chicken maryland | leg quarter, chicken tender | chicken tenderloin,
      chicken liver, ground chicken | minced chicken | chicken mince, whole chicken, rotisserie chicken, capon,
      cornish hen | cornish game hen | game hen | poussin`,
    parent: 'chicken',
  },
  { names: 'ground turkey | minced turkey | turkey mince, turkey breast', parent: 'turkey' },
  { names: 'duck breast | magret, duck leg, duck confit | confit duck, foie gras', parent: 'duck' },
  {
    names: 'breast, thigh, wing, drumstick, giblet, gizzard',
    parent: 'poultry',
    isCut: true,
    mayContain: 'chicken',
  },
]

export const GAME = [
  { names: 'game', parent: 'meat' },
  {
    names: `venison | deer, elk, moose, reindeer | caribou, antelope, rabbit | lapin | hare, kangaroo, squirrel,
      bison | buffalo meat | ground buffalo | buffalo steak, horse meat | horsemeat | horse, camel meat, donkey,
      llama | alpaca, yak, springbok, kudu, wallaby, bear meat`,
    parent: 'game',
  },
  { names: 'wild boar | boar | cinghiale', parent: 'game', contains: 'pork' },
  { names: 'frog | frog leg, alligator | gator, crocodile, turtle meat', parent: 'meat' },
]
