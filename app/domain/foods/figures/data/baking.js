// index.js gives the format and the source of these rows.

export const BAKERY_FIGURES = `
bread, white bread, toast | 18069 | 266 8.8 3.3 49 2.7 5.7 490 | cup 35, slice 25, piece 25, loaf ~570
whole wheat bread, multigrain bread | 18075 | 252 12.4 3.5 43 6 4.3 455 | slice 32
rye bread, pumpernickel | 18060 | 259 8.5 3.3 48 5.8 3.9 603 | slice 32
baguette, sourdough, ciabatta, country bread, italian bread | 18029 | 272 10.8 2.4 52 2.2 4.6 602 | cup ~40, slice ~40, piece ~280, loaf ~450
brioche, challah | 18027 | 287 9.5 6 48 2.3 1.8 380 | slice 40, loaf ~450, cup ~40
english muffin | 18258 | 227 8.9 1.7 44 3.5 3.5 425 | piece 57
bagel* | 18001 | 264 10.6 1.3 52 1.6 8.4 422 | piece 105
bun, hamburger bun, hot dog bun | 18350 | 279 9.8 3.9 50 1.8 7.3 494 | piece 44
roll, dinner roll, hawaiian roll | 18342 | 310 10.9 6.5 52 2 5.5 467 | piece 28
kaiser roll, hoagie roll | 18353 | 293 9.9 4.3 53 2.3 1.8 544 | piece 57
pita, flatbread | 18041 | 275 9.1 1.2 56 2.2 1.3 536 | small 28, large 60, piece 60
naan | 28307 | 291 9.6 5.7 50 2.2 3.5 465 | piece 90
tortilla, flour tortilla | 18364 | 306 8.2 8 49 3.5 3.7 736 | piece 48, small 30, large 72
corn tortilla | 18363 | 218 5.7 2.9 45 6.3 0.9 45 | piece 24
taco shell, tostada | 18360 | 476 6.4 22 63 6.7 1.5 324 | piece 13.3, large 21
crouton | 18242 | 407 11.9 6.6 74 5.1 0 698 | cup 30
crumb, breadcrumb | 18079 | 395 13.3 5.3 72 4.5 6.2 732 | cup 108
panko | 18079 | 395 13.3 5.3 72 4.5 6.2 732 | cup ~60
stuffing | 18081 | 386 11 3.4 76 3.2 8.3 1405 | package 170, box 170
puff pastry | 18337 | 551 7.3 38 45 1.5 0.7 249 | sheet ~245, package ~490
pizza dough, bread dough | 18029 | 272 10.8 2.4 52 2.2 4.6 602 | piece ~450, ball ~450
pastry, pie crust, pate brisee, crust | 18945 | 468 5.5 29 47 1.4 0 353 | piece 225, sheet 225
graham cracker crust | 18942 | 501 5.1 25 64 1.9 18.1 471 | piece 183
phyllo | 18338 | 299 7.1 6 53 1.9 0.2 483 | sheet 19, package ~454
croissant | 18239 | 406 8.2 21 46 2.6 11.3 467 | piece 57, small 42, large 67
cracker, saltine | 18228 | 418 9.5 8.6 74 2.8 1.3 941 | cup 70, piece 3
ritz | 18229 | 510 6.6 26 61 2.3 8.2 726 | cup 52, piece 3.2
pretzel | 19047 | 384 10 2.9 80 3.4 2.2 1240
popcorn | 19034 | 387 12.9 4.5 78 14.5 0.9 8 | cup 8
graham cracker, digestive biscuit | 18173 | 430 6.7 10.6 78 3.4 25 459 | cup 84, piece 15, sheet 15
potato chip | 19411 | 532 6.4 34 54 3.1 0.3 527
tortilla chip | 19056 | 472 7.1 21 68 5.4 0.8 328 | bag 213, cup ~28
oreo | 18166 | 464 5.2 19.1 71 2.9 41 388 | piece 12, cup ~125
vanilla wafer | 18212 | 441 5 15.2 74 1.9 38 388 | cup 80, piece 4, small 3, large 6
gingersnap | 18172 | 416 5.6 9.8 77 2.2 19.9 501 | piece 7, cup ~110
shortbread, cookie, biscuit | 18192 | 514 5.4 26 64 1.3 22 353 | piece 11.8
ladyfinger | 18175 | 365 10.6 9.1 60 1 25 147 | piece 11
cake mix | 18144 | 374 3.7 3.5 82 1.2 43 728 | package ~432, box ~432
pound cake | 18120 | 353 5 14 54 0.6 33 377
sponge cake | 18133 | 290 5.4 2.7 61 0.5 37 623
angel food cake | 18086 | 258 5.9 0.8 58 1.5 0 749
pancake | 18293 | 227 6.4 9.7 28 0 0 439
waffle | 18367 | 291 7.9 14.1 33 0 0 511
cornbread | 18024 | 266 6.7 7.1 44 0 0 658
cinnamon roll | 18356 | 372 6.2 16.4 51 2.4 32 304
doughnut | 18248 | 434 5.3 25 47 1.7 18.1 477
buttermilk biscuit, crescent roll | 18014 | 307 6.7 10.6 46 0.7 7.4 977
chapati | 28285 | 299 7.8 9.2 46 9.7 2.9 298
`

export const BAKING_FIGURES = `
sugar, granulated sugar, superfine sugar, raw sugar, vanilla sugar, cinnamon sugar, sanding sugar, jam sugar | 19335 | 387 0 0 100 0 100 1 | cup 200
brown sugar* | 19334 | 380 0.1 0 98 0 97 28 | cup 220
coconut sugar, palm sugar, jaggery, piloncillo | 19334 | 380 0.1 0 98 0 97 28 | cup ~160
powdered sugar | 19336 | 389 0 0 100 0 98 2 | cup 120, sifted 100
maple sugar | 19340 | 354 0.1 0.2 91 0 85 11 | cup 144
sprinkles | 19335 | 387 0 0 100 0 100 1 | cup ~170
corn syrup, golden syrup, glucose | 19350 | 283 0 0.2 77 0 77 62 | cup 341
syrup, pancake syrup | 19129 | 234 0 0 61 0 21 82 | cup 314
maple syrup | 19353 | 260 0 0.1 67 0 60 12 | cup 315
agave | 19912 | 310 0.1 0.5 76 0.2 68 4 | cup 220
molasses | 19304 | 290 0 0.1 75 0 75 37 | cup 337
grenadine | 42040 | 268 0 0 67 0 47 27 | cup 320
honey, hot honey, manuka | 19296 | 304 0.3 0 82 0.2 82 4 | cup 339
baking powder | 18369 | 53 0 0 28 0.2 0 10600 | cup 221
baking soda | 18372 | 0 0 0 0 0 0 27360 | cup 221
cream of tartar | 18373 | 258 0 0 62 0.2 0 52 | cup 144
yeast, active dry yeast, instant yeast | 18375 | 325 40 7.6 41 27 0 51 | cup ~150, package 7.2, envelope 7.2, sachet 7.2
nutritional yeast | 18375 | 325 40 7.6 41 27 0 51 | cup ~70
fresh yeast | 18374 | 105 8.4 1.9 18.1 8.1 0 30
gelatin | 19177 | 335 86 0.1 0 0 0 196 | cup ~150, envelope 7, package 7, sheet ~2, leaf ~2
vanilla, vanilla extract, vanilla bean paste, almond extract, lemon extract, orange extract, peppermint extract, coconut extract | 02050 | 288 0.1 0.1 12.7 0 12.7 9 | cup 208
cocoa, cocoa powder | 19165 | 228 19.6 13.7 58 37 1.8 21 | cup 86
chocolate, semisweet chocolate, chocolate chip, semisweet chocolate chip, dark chocolate chip | 19080 | 480 4.2 30 64 5.9 55 11 | cup 168
dark chocolate | 19903 | 579 6.1 38 52 8 37 10 | cup ~168, bar 112
unsweetened chocolate | 19078 | 642 14.3 52 28 16.6 0.9 24 | cup 132
milk chocolate, milk chocolate chip | 19120 | 535 7.7 30 59 3.4 52 79 | cup 168, bar 44
white chocolate, white chocolate chip, candy melt | 19087 | 539 5.9 32 59 0.2 59 90 | cup 170
butterscotch chip | 19085 | 539 2.2 29 67 0 67 89 | cup 170
peanut butter chip | 19086 | 529 18.3 30 47 5 38 250 | cup 168
m and m | 19141 | 492 4.3 21 71 2.8 64 61 | cup 208
caramel | 19074 | 382 4.6 8.1 77 0 66 245 | piece 10.1
toffee, toffee bit | 19383 | 560 1.1 33 65 0 63 135 | cup ~160
marshmallow | 19116 | 318 1.8 0.2 81 0.1 58 80 | cup 50, piece 7.2
marzipan | 12071 | 458 9 28 48 4.8 36 9 | cup 227
nutella, chocolate spread | 19125 | 541 5.4 30 62 5.4 54 41 | cup 296
dulce de leche | 01225 | 315 6.8 7.3 55 0 50 129 | cup 304
jam* | 19297 | 278 0.4 0.1 69 1.1 49 32 | cup 320
jelly | 19300 | 266 0.1 0 70 1 51 30 | cup 336
apple butter | 19294 | 173 0.4 0.3 42 1.5 35 15 | cup 282
applesauce | 09019 | 42 0.2 0.1 11.3 1.1 9.4 2 | cup 244
chocolate sauce, chocolate syrup, fudge sauce | 19348 | 350 4.6 8.9 63 2.8 35 346 | cup 304
caramel sauce, toffee sauce, butterscotch sauce | 19364 | 216 1.2 0 57 0 57 341 | cup 328
cherry pie filling | 19314 | 115 0.4 0.1 28 0.6 0 18 | can 595, cup ~264
apple pie filling | 19312 | 100 0.1 0.1 26 1 13.8 47 | can 595, cup ~255
frosting* | 19230 | 418 0 16.2 68 0 63 184 | cup 264, can 462, container 462
simple syrup, vanilla syrup, honey syrup | 42040 | 268 0 0 67 0 47 27 | cup ~295
cane syrup | 90480 | 269 0 0 73 0 73 58
cocoa butter | 04501 | 884 0 100 0 0 0 0 | cup 218
hershey kiss | 19120 | 535 7.7 30 59 3.4 52 79 | piece ~4.5
hard candy, candy cane | 19107 | 394 0 0.2 98 0 63 38
jello | 19172 | 381 7.8 0 91 0 86 466
pudding mix | 19202 | 377 0 0.6 93 0 93 1441
brownie mix | 18152 | 434 4 14.9 77 0 0 303
pancake mix, baking mix | 18010 | 428 8 15.4 63 2.1 11.7 1276 | cup 120
pectin | 19310 | 325 0.3 0.3 90 8.6 0 200
sucralose | 19868 | 336 0 0 91 0 80 0
stevia | 19918 | 0 0 0 100 0 0 0
protein powder | 14058 | 359 58 1.2 29 0 1.2 372 | cup ~100, scoop ~30
rum extract, coffee extract, mint extract, anise extract | 02050 | 288 0.1 0.1 12.7 0 12.7 9 | cup 208
rose water, orange blossom water | 14411 | 0 0 0 0 0 0 4 | cup 237
`
