// index.js gives the format and the source of these rows.

export const DAIRY_FIGURES = `
milk, whole milk, cow milk | 01077 | 61 3.1 3.3 4.8 0 5 43 | cup 244
low fat milk | 01079 | 50 3.3 2 4.8 0 5.1 47 | cup 244
skim milk | 01085 | 34 3.4 0.1 5 0 5.1 42 | cup 245
evaporated milk | 01096 | 134 6.8 7.6 10 0 10 106 | cup 252, can 369
condensed milk | 01095 | 321 7.9 8.7 54 0 54 127 | cup 306, can ~397
milk powder | 01091 | 362 36 0.8 52 0 52 535 | cup 120
buttermilk, kefir | 01088 | 40 3.3 0.9 4.8 0 4.8 190 | cup 245
butter, salted butter, cultured butter, regular butter | 01001 | 717 0.8 81 0.1 0 0.1 643 | cup 227, knob ~15
unsalted butter | 01145 | 717 0.8 81 0.1 0 0.1 11 | cup 227, knob ~15
ghee, brown butter | 01003 | 876 0.3 99 0 0 0 2 | cup 205
margarine, plant butter | 04610 | 717 0.2 81 0.7 0 0 751 | cup 227
cream, heavy cream | 01053 | 340 2.8 36 2.7 0 2.9 27 | cup 238
light cream | 01050 | 191 3 19.1 2.8 0 3.7 72 | cup 240
half and half | 01049 | 123 3.1 10.4 4.7 0 4.1 61 | cup 242
sour cream, crema | 01056 | 198 2.4 19.4 4.6 0 3.4 31 | cup 230
creme fraiche | 01052 | 292 2.2 31 3 0 3 34 | cup 239
mascarpone | 01053 | 340 2.8 36 2.7 0 2.9 27 | cup ~227
whipped cream | 01053 | 340 2.8 36 2.7 0 2.9 27 | cup 120
whipped topping, non dairy whipped topping | 01073 | 318 1.3 25 23 0 23 25 | cup 75, container ~227, tub ~227
yogurt, plain yogurt | 01116 | 61 3.5 3.3 4.7 0 4.7 46 | cup 245
greek yogurt, skyr | 01287 | 73 9.9 1.9 3.9 0 3.6 34 | cup ~245
ice cream* | 19095 | 207 3.5 11 24 0.7 21 80 | cup 132, scoop ~66
almond milk*, plant milk, cashew milk*, nut milk | 14091 | 15 0.6 1.1 0.6 0 0 71 | cup ~240
soy milk* | 16120 | 54 3.3 1.8 6.3 0.6 4 51 | cup 243
rice milk, oat milk* | 14639 | 47 0.3 1 9.2 0.3 5.3 39 | cup 240
coconut milk* | 12118 | 197 2 21 2.8 0 0 13 | cup 226, can ~390
coconut cream | 12115 | 330 3.6 35 6.7 2.2 0 4 | cup 240, can ~400
egg | 01123 | 143 12.6 9.5 0.7 0 0.4 142 | cup 243, piece 50, small 38, large 50
egg yolk | 01125 | 322 15.9 27 3.6 0 0.6 48 | cup 243, large 17, piece 17
egg white | 01124 | 52 10.9 0.2 0.7 0 0.7 166 | cup 243, large 33, piece 33
duck egg | 01138 | 185 12.8 13.8 1.4 0 0.9 146 | piece 70
quail egg | 01140 | 158 13.1 11.1 0.4 0 0.4 141 | piece 9
goat milk | 01106 | 69 3.6 4.1 4.5 0 4.5 50 | cup 244
creamer, non dairy creamer | 01067 | 136 1 10 11.4 0 11.4 67 | cup 240
frozen yogurt | 19293 | 159 4 5.6 24 0 24 87 | cup 144
sherbet | 19097 | 144 1.1 2 30 1.3 24 46 | cup 148
eggnog | 01057 | 88 4.5 4.2 8.1 0 8.1 54 | cup 254
cream of coconut | 12116 | 357 1.2 16.3 53 0.2 52 36 | cup 296
`

export const CHEESE_FIGURES = `
cheese, cheddar, colby, red leicester, manchego, double gloucester, cheshire cheese, lancashire cheese, dubliner, cantal | 01009 | 404 23 33 3.1 0 0.5 653 | cup 113, chopped 132, slice 28
cream cheese | 01017 | 350 6.2 34 5.5 0 3.8 314 | cup 232, package ~227, block ~227
cottage cheese, farmer cheese | 01012 | 98 11.1 4.3 3.4 0 2.7 364 | cup 210
ricotta | 01036 | 174 11.3 13 3 0 0.3 84 | cup 248
queso fresco | 01228 | 299 18.1 24 3 0 2.3 751 | cup 122
queso blanco, paneer, halloumi | 01229 | 310 20 24 2.5 0 1.8 704 | cup 118
mozzarella*, burrata | 01026 | 300 22 22 2.2 0 1 627 | cup 112, slice 28, ball ~125
feta, feta crumble | 01019 | 264 14.2 21 4.1 0 4.1 917 | cup 150
goat cheese, goat cheese crumble | 01159 | 264 18.5 21 0 0 0 459 | cup ~130
brie, camembert, reblochon | 01006 | 334 21 28 0.5 0 0.5 629 | cup 144
monterey jack, pepper jack | 01025 | 373 24 30 0.7 0 0.5 600 | cup 113, chopped 132, slice 28
american cheese | 01042 | 366 18.1 31 4.8 0 2.3 1671 | cup 113, chopped 140, slice 21
swiss cheese, emmental, jarlsberg | 01040 | 393 27 31 1.4 0 0 187 | cup 108, chopped 132, slice 28
mexican blend | 01251 | 358 24 29 1.8 0 1.2 338 | cup 112
gouda, edam, havarti | 01022 | 356 25 27 2.2 0 2.2 819 | cup ~113, slice ~28
provolone | 01035 | 351 26 27 2.1 0 0.6 876 | cup ~113, chopped 132, slice 28
fontina | 01020 | 389 26 31 1.6 0 1.6 800 | cup 108, chopped 132, slice 28
cotija | 01267 | 366 20 30 4 0 0 1400 | cup 120
parmesan, grana padano, asiago | 01032 | 420 28 28 13.9 0 0.1 1804 | cup 100
pecorino | 01038 | 387 32 27 3.6 0 0.7 1433 | cup ~100
gruyere, comte | 01023 | 413 30 32 0.4 0 0.4 714 | cup 108, chopped 132, slice 28
blue cheese*, blue cheese crumble | 01004 | 353 21 29 2.3 0 0.5 1146 | cup 135
neufchatel | 01031 | 253 9.2 23 3.6 0 3.2 334
muenster | 01030 | 368 23 30 1.1 0 1.1 628 | cup 113, chopped 132
oaxaca, asadero | 01166 | 356 23 28 2.9 0 2.9 705 | cup 113, chopped 132
chihuahua | 01167 | 374 22 30 5.6 0 5.6 617 | cup 132, grated 113
`
