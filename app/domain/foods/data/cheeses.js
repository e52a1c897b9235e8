export const CHEESES = [
  { names: 'cheese | queso | fromage | formaggio | queijo | cheesy | cheesey', contains: 'milk' },
  // Fresh
  {
    names: `cream cheese | soft cheese | philadelphia, neufchatel, cottage cheese, ricotta, mascarpone | marscapone,
      quark, fromage frais | fromage blanc, farmer cheese | pot cheese | tvorog | twarog, cheese curd | curd cheese,
      boursin, paneer | panir | chhena | chenna, queso fresco, queso blanco, queso panela | panela cheese, requeson |
      requeijao, mozzarella | mozarella | mozzarela | fior di latte | mozz | mozza, burrata, stracciatella, stracchino |
      crescenza, feta | fetta | goat feta | sheep feta, halloumi | haloumi, goat cheese | chevre | goat curd |
      goat log | goat milk cheese, sheep cheese | ewe cheese | sheep milk cheese, brocciu, manouri, mizithra | myzithra,
      anthotyros, akkawi, nabulsi, sirene, bryndza, petit suisse`,
    parent: 'cheese',
  },
  { names: 'buffalo mozzarella | mozzarella di bufala, bocconcini | ciliegine, string cheese', parent: 'mozzarella' },
  // Soft-ripened and washed-rind
  {
    names: `brie, camembert, coulommiers, brillat savarin, saint andre, chaource, taleggio, robiola, reblochon,
      epoisses, muenster | munster, limburger, livarot, pont leveque, maroilles | maroille, langres, saint marcellin,
      saint felicien, saint nectaire, port salut, morbier, vacherin | mont dor, crottin, valencay, bucheron,
      humboldt fog, bel paese`,
    parent: 'cheese',
  },
  // Firm
  {
    names: `cheddar | tasty cheese, colby | colby jack, monterey jack | jack cheese | monterrey jack,
      pepper jack | pepperjack, american cheese | processed cheese | velveeta | kraft single | cheez whiz,
      swiss cheese | shredded swiss | grated swiss, mexican blend, gouda, edam, havarti, jarlsberg,
      maasdam | leerdammer, provolone, scamorza, caciocavallo, fontina, raclette, tilsit, red leicester,
      double gloucester, wensleydale, cheshire cheese, lancashire cheese, caerphilly, cantal, tomme, mimolette,
      ossau iraty, oaxaca | quesillo, chihuahua, asadero, cotija, kasseri, kashkaval, kefalotyri, graviera, mahon,
      idiazabal, tetilla, gjetost | brunost, ricotta salata, babybel, laughing cow, vasterbotten, butterkase`,
    parent: 'cheese',
  },
  // Traditionally made with animal rennet
  {
    names: `parmesan | parmigiano | parmigiano reggiano | reggiano | parm | parmesean, grana padano | grana,
      pecorino | pecorino romano | romano | locatelli, asiago, manchego, gruyere, comte, beaufort, appenzeller,
      emmental | emmentaler | emmenthal | emmenthaler, piave, montasio, sbrinz, abondance`,
    parent: 'cheese',
    mayContain: 'rennet',
  },
  // Blue
  { names: 'blue cheese | bleu cheese | bleu', parent: 'cheese' },
  {
    names: `stilton, danish blue | danablu, cambozola, cabrales, maytag blue, saint agur, fourme dambert,
      shropshire blue`,
    parent: 'blue cheese',
  },
  { names: 'gorgonzola, dolcelatte, roquefort', parent: 'blue cheese', mayContain: 'rennet' },
  { names: 'pimento cheese | pimiento cheese', parent: 'cheese', contains: 'pimiento, mayonnaise', isDish: true },
  // Regional
  {
    names: `rocamadour, cabecou, chabichou, picodon, pelardon, banon, selles sur cher, sainte maure, saint paulin,
      salers, laguiole, fourme, cancoillotte, brousse, etorki, tete de moine, fontal, bitto, castelmagno, toma,
      raschera, ragusano, caciotta, provola, primo sale, squacquerone, quartirolo, fiore sardo, garrotxa, roncal,
      zamorano, torta del casar, valdeon, serra da estrela, azeitao, catupiry, coalho, kefalograviera, tulum, kasar,
      beyaz peynir, jibneh, shanklish, sulguni, telemea, oscypek, liptauer, obatzda, bergkase, harzer, esrom, danbo,
      samso, beemster, leyden, dubliner, cashel blue, stinking bishop, cornish yarg | yarg, sage derby, crowdie,
      brick cheese, teleme, oka, bellavitano`,
    parent: 'cheese',
  },
  { names: '* crumble', parent: 'cheese', bases: 'feta, blue cheese, goat cheese, gorgonzola, cheese' },
]
