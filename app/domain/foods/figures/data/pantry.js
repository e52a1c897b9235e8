// index.js gives the format and the source of these rows.

export const NUT_FIGURES = `
almond, marcona | 12061 | 579 21 50 22 12.5 4.3 1 | cup 143, sliced 92, slivered 108, ground 95, piece 1.2
sliced almond | 12061 | 579 21 50 22 12.5 4.3 1 | cup 92
slivered almond | 12061 | 579 21 50 22 12.5 4.3 1 | cup 108
almond flour | 12061 | 579 21 50 22 12.5 4.3 1 | cup 95
walnut*, walnut meat | 12155 | 654 15.2 65 13.7 6.7 2.6 2 | cup 117, halved 100, ground 80, piece ~4
pecan, pecan meat | 12142 | 691 9.2 72 13.9 9.6 4 0 | cup 109, halved 99, piece ~3
cashew | 12085 | 574 15.3 46 33 3 5 16 | cup 137
pistachio | 12151 | 560 20 45 27 10.6 7.7 1 | cup 123
hazelnut | 12120 | 628 14.9 61 16.7 9.7 4.3 0 | cup 135, ground 75, chopped 115
hazelnut flour | 12120 | 628 14.9 61 16.7 9.7 4.3 0 | cup 75
macadamia | 12131 | 718 7.9 76 13.8 8.6 4.6 5 | cup 134
brazil nut | 12078 | 659 14.3 67 11.7 7.5 2.3 3 | cup 133
pine nut | 12147 | 673 13.7 68 13.1 3.7 3.6 2 | cup 135
chestnut | 12167 | 245 3.2 2.2 53 5.1 10.6 2 | cup 143
peanut | 16087 | 567 26 49 16.1 8.5 4.7 18 | cup 146
nut*, tree nut | 12135 | 607 19.5 54 22 6.4 5 4 | cup 131
sesame* | 12023 | 573 17.7 50 23 11.8 0.3 11 | cup 144
seed, mixed seed, sunflower seed | 12036 | 584 21 51 20 8.6 2.6 9 | cup 140
flaxseed | 12220 | 534 18.3 42 29 27 1.6 30 | cup 168, ground 112
flaxseed flour | 12220 | 534 18.3 42 29 27 1.6 30 | cup 112
chia seed | 12006 | 486 16.5 31 42 34 0 16 | cup ~170
hemp seed | 12012 | 553 32 49 8.7 4 1.5 5 | cup 160
poppy seed | 02033 | 525 18 42 28 19.5 3 26 | cup 141
pumpkin seed | 12014 | 559 30 49 10.7 6 1.4 7 | cup 129
peanut butter*, nut butter | 16098 | 598 22 51 22 5 10.5 426 | cup 258
almond butter | 12195 | 614 21 56 18.8 10.3 4.4 7 | cup 250
cashew butter | 12088 | 587 17.6 49 28 2 0 15 | cup 256
sunflower seed butter* | 12040 | 617 17.3 55 23 5.7 10.5 3 | cup 256
tahini | 12166 | 595 17 54 21 9.3 0.5 115 | cup 240
`

export const LEGUME_FIGURES = `
black bean | 16015 | 132 8.9 0.5 24 8.7 0.3 1 | cup 172
bean, mixed bean, kidney bean, red bean | 16028 | 127 8.7 0.5 23 6.4 0.3 1 | cup 177
pinto bean, borlotti bean | 16043 | 143 9 0.7 26 9 0.3 1 | cup 171
white bean* | 16050 | 139 9.7 0.3 25 6.3 0.3 6 | cup 179
lima bean | 16072 | 115 7.8 0.4 21 7 2.9 2 | cup 188
fava bean | 16053 | 110 7.6 0.4 19.6 5.4 1.8 5 | cup 170
black eyed pea | 16063 | 116 7.7 0.5 21 6.5 3.3 4 | cup 171
refried bean | 16103 | 90 5 2 13.6 3.7 0.5 370 | cup 238, can 442
baked bean | 16006 | 94 4.8 0.4 21 4.1 8 343 | cup 254, can ~415
chickpea | 16057 | 164 8.9 2.6 27 7.6 4.8 7 | cup 164
lentil* | 16069 | 352 25 1.1 63 10.7 2 6 | cup 192
split pea | 16085 | 352 24 1.2 64 26 8 15 | cup 197
pigeon pea, toor dal | 16101 | 343 22 1.5 63 15 0 17 | cup 205
mung bean, moong dal | 16080 | 347 24 1.1 63 16.3 6.6 15 | cup 207
chana dal | 16056 | 378 20 6 63 12.2 10.7 24 | cup 200
edamame | 11212 | 121 11.9 5.2 8.9 5.2 2.2 6 | cup 155
tofu, firm tofu, smoked tofu | 16126 | 78 9 4.2 2.9 0.9 0.6 12 | cup 252, block ~400, package ~400
silken tofu | 16127 | 61 7.2 3.7 1.2 0.2 0.7 8 | cup 248, block ~350, package ~350
tempeh | 16114 | 192 20 10.8 7.6 0 0 9 | cup 166, package ~227, block ~227
veggie sausage | 16107 | 255 20 18.2 8.1 2.8 0 888
adzuki bean | 16002 | 128 7.5 0.1 25 7.3 0 8 | cup 230
textured vegetable protein | 16117 | 327 51 1.2 34 17.5 16.4 20
`

export const GRAIN_FIGURES = `
oat bran | 20033 | 246 17.3 7 66 15.4 1.4 4 | cup 94
wheat bran, bran | 20077 | 216 15.6 4.3 65 43 0.4 2 | cup 58
wheat germ | 20078 | 360 23 9.7 52 13.2 0 12 | cup 115
wheat, wheat berry | 20074 | 342 11.3 1.7 76 12.2 0.4 2 | cup 192
bulgur, freekeh | 20012 | 342 12.3 1.3 76 12.5 0.4 17 | cup 140
farro, spelt | 20140 | 338 14.6 2.4 70 10.7 6.8 8 | cup 174
couscous* | 20028 | 376 12.8 0.6 77 5 0 10 | cup 173
barley* | 20005 | 352 9.9 1.2 78 15.6 0.8 9 | cup 200
oat, rolled oat, quick oat | 08120 | 379 13.2 6.5 68 10.1 1 6 | cup ~90
steel cut oat | 20038 | 389 16.9 6.9 66 10.6 0 2 | cup 156
wild rice | 20088 | 357 14.7 1.1 75 6.2 2.5 7 | cup 160
quinoa | 20035 | 368 14.1 6.1 64 7 0 5 | cup 170
millet | 20031 | 378 11 4.2 73 8.5 0 5 | cup 200
buckwheat | 20008 | 343 13.3 3.4 72 10 0 1 | cup 170
amaranth | 20001 | 371 13.6 7 65 6.7 1.7 4 | cup 193
rice, white rice, basmati rice, jasmine rice, long grain rice | 20444 | 365 7.1 0.7 80 1.3 0.1 5 | cup 185
short grain rice, sushi rice, arborio rice, paella rice, pudding rice, sticky rice | 20052 | 358 6.5 0.5 79 2.8 0 1 | cup 200
brown rice, black rice, red rice | 20036 | 367 7.5 3.2 76 3.6 0.7 5 | cup 185
polenta, grits | 08159 | 368 6.7 1.5 80 3.9 0.6 2 | cup 170
granola | 08037 | 489 13.7 24 54 8.9 19.8 26 | cup 122
cornflake | 08020 | 357 7.5 0.4 84 3.3 9.5 729 | cup 28
crisp rice cereal | 08065 | 381 6.8 2 85 0.4 9.9 527 | cup 26
flour, all purpose flour, wheat flour, 00 flour, instant flour | 20081 | 364 10.3 1 76 2.7 0.3 2 | cup 125
bread flour | 20083 | 361 12 1.7 73 2.4 0.3 2 | cup 137
cake flour, pastry flour | 20084 | 362 8.2 0.9 78 1.7 0.3 2 | cup ~115
self rising flour | 20082 | 354 9.9 1 74 2.7 0.2 1193 | cup 125
whole wheat flour, atta, spelt flour, einkorn flour, kamut flour | 20080 | 340 13.2 2.5 72 10.7 0.4 2 | cup 120
semolina, semolina flour, durum flour | 20466 | 360 12.7 1.1 73 3.9 0 1 | cup 167
rye flour | 20064 | 349 10.9 1.5 75 11.8 1.1 2 | cup 102
oat flour | 20132 | 404 14.7 9.1 66 6.5 0.8 19 | cup 104
rice flour, white rice flour, sticky rice flour, mochiko | 20061 | 366 6 1.4 80 2.4 0.1 0 | cup 158
brown rice flour | 20090 | 363 7.2 2.8 76 4.6 0.7 8 | cup 158
buckwheat flour | 20011 | 335 12.6 3.1 71 10 2.6 11 | cup 120
sorghum flour | 20648 | 359 8.4 3.3 77 6.6 1.9 3 | cup 121
millet flour | 20647 | 382 10.8 4.3 75 3.5 1.7 4 | cup 119
potato flour, potato starch | 11413 | 357 6.9 0.3 83 5.9 3.5 55 | cup 160
chickpea flour | 16157 | 387 22 6.7 58 10.8 10.8 64 | cup 92
cornstarch, starch, wheat starch, tapioca starch, tapioca flour | 20027 | 381 0.3 0.1 91 0.9 0 9 | cup 128
arrowroot, arrowroot starch, arrowroot flour | 20003 | 357 0.3 0.1 88 3.4 0 2 | cup 128
tapioca | 20068 | 358 0.2 0 89 0.9 3.4 1 | cup 152
cornmeal | 20020 | 362 8.1 3.6 77 7.3 0.6 35 | cup 122
masa harina | 20017 | 363 8.5 3.7 77 6.4 1.6 5 | cup 114
corn flour | 20016 | 361 6.9 3.9 77 7.3 0.6 5 | cup 117
pasta*, noodle, wheat noodle | 20120 | 371 13 1.5 75 3.2 2.7 6 | cup 95, package ~454, box ~454
orzo, pastina, acini di pepe, fregola | 20120 | 371 13 1.5 75 3.2 2.7 6 | cup ~170
lasagna noodle | 20120 | 371 13 1.5 75 3.2 2.7 6 | piece ~22, sheet ~22, package ~454, box ~454
egg noodle | 20109 | 384 14.2 4.4 71 3.3 1.9 21 | cup 38, package ~340
ramen | 06583 | 440 10.2 17.6 60 2.9 2 1855 | package 81
somen, udon | 20116 | 356 11.3 0.8 74 4.3 0 1840
soba | 20114 | 336 14.4 0.7 75 0 0 792
rice noodle, rice vermicelli | 20133 | 364 6 0.6 80 1.6 0.1 182
glass noodle | 16082 | 351 0.2 0.1 86 0.5 0 10 | cup 140
wonton wrapper, dumpling wrapper | 18368 | 291 9.8 1.5 58 1.8 0 572 | piece 8
egg roll wrapper | 18368 | 291 9.8 1.5 58 1.8 0 572 | piece 32
gnocchi | 20121 | 158 5.8 0.9 31 1.8 0.6 1
egg pasta* | 20093 | 288 11.3 2.3 55 0 0 26
barley flour | 20130 | 345 10.5 1.6 75 10.1 0.8 4 | cup 148
soy flour | 16115 | 434 38 21 32 9.6 7.5 13 | cup 84
teff, teff flour | 20142 | 367 13.3 2.4 73 8 1.8 12
farina | 08102 | 370 10.5 1.5 77 3.8 0.2 7 | cup 173
rice paper | 20133 | 364 6 0.6 80 1.6 0.1 182 | piece ~10, sheet ~10
matzo, matzo meal | 18217 | 395 10 1.4 84 3 0.3 0
`
