// index.js gives the format and the source of these rows.

export const COOKED_FIGURES = `
rice* | 20445 | 130 2.7 0.3 28 0.4 0.1 1 | cup 158
beef, stewing beef, chuck roast, oxtail | 13810 | 302 30 19.2 0 0 0 50 | cup ~140
pork, pulled pork, pork shoulder | 10071 | 292 23 21 0 0 0 68 | cup 135
lamb | 17002 | 294 25 21 0 0 0 72 | cup ~140
brown rice | 20037 | 123 2.7 1 26 1.6 0.2 4 | cup 202
wild rice | 20089 | 101 4 0.3 21 1.8 0.7 3 | cup 164
quinoa | 20137 | 120 4.4 1.9 21 2.8 0.9 7 | cup 185
couscous* | 20029 | 112 3.8 0.2 23 1.4 0.1 5 | cup 157
bulgur | 20013 | 83 3.1 0.2 18.6 4.5 0.1 5 | cup 182
barley* | 20006 | 123 2.3 0.4 28 3.8 0.3 3 | cup 157
farro, spelt | 20141 | 127 5.5 0.8 26 3.9 0 5 | cup 194
pasta*, noodle | 20121 | 158 5.8 0.9 31 1.8 0.6 1 | cup 124
egg noodle | 20110 | 138 4.5 2.1 25 1.2 0.4 5 | cup 160
rice noodle, rice vermicelli | 20134 | 108 1.8 0.2 24 1 0 19 | cup 176
lentil* | 16070 | 116 9 0.4 20 7.9 1.8 2 | cup 198
spinach* | 11458 | 23 3 0.3 3.8 2.4 0.4 70 | cup 180
pumpkin | 11423 | 20 0.7 0.1 4.9 1.1 2.1 1 | cup 245
chicken* | 05013 | 190 29 7.4 0 0 0 86 | cup 140
chicken breast | 05064 | 165 31 3.6 0 0 0 74 | cup 140, piece ~140
turkey* | 05168 | 159 29 3.8 0 0 0 101 | cup ~140
bacon, streaky bacon | 10862 | 468 34 35 1.7 0 0 1684 | cup ~110, slice 11.5, strip 11.5
`

export const DRIED_FIGURES = `
bean, kidney bean, red bean, mixed bean | 16027 | 333 24 0.8 60 25 2.2 24 | cup 184
black bean | 16014 | 341 22 1.4 62 15.5 2.1 5 | cup 194
pinto bean, borlotti bean | 16042 | 347 21 1.2 63 15.5 2.1 12 | cup 193
white bean* | 16049 | 333 23 0.8 60 15.2 2.1 16 | cup 202
lima bean | 16071 | 338 21 0.7 63 19 8.5 18 | cup 178
black eyed pea | 16062 | 336 24 1.3 60 10.6 6.9 16 | cup 167
chickpea | 16056 | 378 20 6 63 12.2 10.7 24 | cup 200
herb | 02027 | 265 9 4.3 69 43 4.1 25 | cup 48, ground 86
parsley* | 02029 | 292 27 5.5 51 27 7.3 452 | cup 26
basil* | 02003 | 233 23 4.1 48 38 1.7 76 | cup 34, ground 72
thyme* | 02042 | 276 9.1 7.4 64 37 1.7 55 | cup 43, ground 69
rosemary | 02036 | 331 4.9 15.2 64 43 0 50 | cup 53
dill | 02017 | 253 20 4.4 56 13.6 0 208 | cup 50
mint* | 02066 | 285 19.9 6 52 30 0 344 | cup 26
tarragon | 02041 | 295 23 7.2 50 7.4 0 62 | cup 29, ground 77
mushroom* | 11268 | 296 9.6 1 75 11.5 2.2 13 | piece 3.6
chile, red chile, thai chile | 11962 | 324 10.6 5.8 70 29 41 91 | cup 37, piece 0.5
`

export const CANNED_FIGURES = `
tomato, plum tomato, cherry tomato | 11531 | 16 0.8 0.3 3.5 1.9 2.5 115 | cup 240, can ~400
black bean | 16018 | 91 6 0.3 16.6 6.9 0.2 384 | cup ~172, can ~425
bean, kidney bean, red bean, mixed bean | 16029 | 84 5.2 0.6 14.5 4.3 1.9 296 | cup ~177, can ~425
pinto bean, borlotti bean | 16044 | 82 4.6 0.6 15.2 4.6 1 268 | cup ~171, can ~425
white bean* | 16051 | 114 7.3 0.3 21 4.8 0.3 340 | cup ~179, can ~425
chickpea | 16360 | 88 4.9 1.9 13.5 4.4 2.6 132 | cup ~164, can ~425
pumpkin | 11424 | 34 1.1 0.3 8.1 2.9 3.3 5 | cup 245, can ~425
tuna, albacore | 15121 | 86 19.4 1 0 0 0 247 | cup 154, can ~113
pineapple | 09268 | 60 0.4 0.1 15.7 0.8 14.4 1 | cup 249, can ~567, slice 47
`

export const SKINLESS_FIGURES = `
chicken | 05011 | 119 21 3.1 0 0 0 77
chicken thigh, thigh | 05096 | 121 19.7 4.1 0 0 0 95 | refuse 25, piece ~115
pork chop | 10062 | 155 22 6.9 0 0 0 48 | piece ~150
`

export const SWEETENED_FIGURES = `
coconut, shredded coconut | 12179 | 501 2.9 35 48 4.5 43 262 | cup 93
`

export const FRESH_FIGURES = `
coconut, shredded coconut | 12104 | 354 3.3 33 15.2 9 6.2 20 | cup 80, piece 397
pasta*, noodle, egg noodle | 20093 | 288 11.3 2.3 55 0 0 26
`

export const GROUND_FIGURES = `
ginger | 02021 | 335 9 4.2 72 14.1 3.4 27 | cup 83
mustard | 02024 | 508 26 36 28 12.2 6.8 13 | cup 101
`

export const LEAN_FIGURES = `
ground beef, ground meat | 23562 | 176 20 10 0 0 0 66
`

export const UNPOPPED_FIGURES = `
popcorn | 20014 | 365 9.4 4.7 74 7.3 0.6 35 | cup ~200
`
