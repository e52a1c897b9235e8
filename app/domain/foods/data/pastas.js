export const PASTAS = [
  { names: 'noodle', contains: 'wheat', mayContain: 'egg' },
  { names: 'pasta', nominalParent: 'noodle', contains: 'wheat' },
  {
    names: `spaghetti | spaghettini | spaghettoni, rice a roni, linguine | linguini, bucatini | perciatelli, vermicelli,
      angel hair | capellini, penne | mostaccioli, rigatoni, ziti, macaroni | elbow macaroni | elbow pasta | elbows |
      maccheroni, fusilli, rotini, farfalle | bow tie | bowtie, orecchiette, orzo | risoni, ditalini | ditali | tubetti,
      gemelli, pasta shell | conchiglie | conchiglioni | jumbo shell | shell pasta | medium shells | small shells,
      cavatappi, cavatelli, campanelle, casarecce, trofie, strozzapreti, paccheri, radiatori | radiatore, rotelle |
      wagon wheel pasta, mafaldine | mafalda, lumache, pici, bigoli, tortiglioni, calamarata, anelletti, fregola |
      fregula, acini di pepe, pastina | stelline, malloreddus, trenette, manicotti, fideo | fideua, sevai | seviyan |
      semiya, pizzoccheri`,
    parent: 'pasta',
  },
  {
    names: `fettuccine | fettucine | fettuccini, tagliatelle, pappardelle, tagliolini | taglierini | tajarin,
      garganelli, tonnarelli, cannelloni,
      lasagna noodle | lasagna sheet | lasagne sheet | lasagne noodle | pasta sheet`,
    parent: 'pasta',
    mayContain: 'egg',
  },
  { names: 'egg pasta | fresh pasta, spaetzle | spatzle, passatelli, farfel', parent: 'pasta', contains: 'egg' },
  {
    names: 'ravioli, tortellini | tortelloni | tortelli, agnolotti, cappelletti, mezzelune',
    parent: 'egg pasta',
    mayContain: 'cheese, pork, beef',
  },
  { names: 'wheat pasta | regular pasta', parent: 'pasta' },
  { names: 'gnocchi', parent: 'pasta', contains: 'potato', mayContain: 'egg, milk' },
  {
    names: 'egg noodle | lo mein | chow mein | wonton noodle | hokkien noodle | lokshen',
    parent: 'noodle',
    contains: 'egg',
  },
  { names: 'ramen | instant noodle | ramyun | ramyeon | indomie, yakisoba, pancit canton', parent: 'noodle' },
  {
    names: 'udon, biang biang, somen | somyeon, wheat noodle, kalguksu, misua',
    nominalParent: 'noodle',
    contains: 'wheat',
  },
  {
    names: 'soba | buckwheat noodle | naengmyeon',
    nominalParent: 'noodle',
    contains: 'buckwheat',
    mayContain: 'wheat',
  },
  {
    names: `rice noodle | rice stick | pad thai noodle | pho noodle | banh pho | ho fun | chow fun,
      rice vermicelli | vermicelli rice noodle | bee hoon | bihon | mai fun | maifun`,
    nominalParent: 'noodle',
    contains: 'rice',
  },
  {
    names: 'glass noodle | cellophane noodle | bean thread | mung bean noodle | bean vermicelli | harusame',
    nominalParent: 'noodle',
    mayContain: 'mung bean',
  },
  { names: 'dangmyeon | japchae noodle', nominalParent: 'noodle', contains: 'sweet potato' },
  { names: 'shirataki', nominalParent: 'noodle', contains: 'konjac' },
  {
    names: '* noodle | * spaghetti',
    nominalParent: 'noodle',
    bases: 'zucchini, sweet potato, kombu, konjac, tapioca, tofu, squash, carrot, cucumber',
  },
  {
    names: '* pasta | * spaghetti | * penne | * fusilli | * rotini | * macaroni',
    nominalParent: 'pasta',
    bases: 'rice, brown rice, chickpea, lentil, red lentil, quinoa, buckwheat, edamame, cassava, corn, heart of palm',
    mayContain: 'wheat',
  },
  {
    names: `wonton wrapper | wonton skin | won ton wrapper | wonton wrap,
      egg roll wrapper | egg roll skin | egg roll wrap`,
    contains: 'wheat, egg',
  },
  {
    names: `dumpling wrapper | dumpling skin | gyoza wrapper | gyoza skin | potsticker wrapper,
      spring roll wrapper | spring roll pastry | lumpia wrapper`,
    contains: 'wheat',
    mayContain: 'egg',
  },
  {
    names: 'rice paper | rice paper wrapper | rice paper roll | rice wrapper | banh trang, tteok | garaetteok',
    contains: 'rice',
  },
  {
    names: `gnocchetti, busiate, cellentani, creste di gallo, gigli, fiori, lumaconi, mezze maniche, pennette,
      pipe rigate, reginette, scialatielli, sedani, strangozzi, maltagliati, corzetti, fileja, quadretti, torchio,
      trottole, chifferi, coquillette, crozet, hilopites, kritharaki, tarhonya, reshteh`,
    parent: 'pasta',
  },
]
