// index.js gives the format and the source of these rows.

export const VEGETABLE_FIGURES = `
pumpkin puree | 11424 | 34 1.1 0.3 8.1 2.9 3.3 5 | cup 245
sweet potato puree | 11510 | 76 1.4 0.1 17.7 2.5 5.7 27 | cup 328, piece 151
vegetable, mixed vegetable | 11583 | 72 3.3 0.5 13.5 4 0 47 | cup ~135, package 284
greens, salad greens, lettuce, leaf lettuce, microgreen | 11253 | 15 1.4 0.1 2.9 1.3 0.8 28 | cup 36, head 360, leaf 24
romaine, little gem | 11251 | 17 1.2 0.3 3.3 2.1 1.2 8 | cup 47, head 626, leaf 28, heart ~200
iceberg | 11252 | 14 0.9 0.1 3 1.2 2 10 | cup 72, piece 539, small 324, large 755, head 539, leaf 8
butter lettuce | 11250 | 13 1.4 0.2 2.2 1.1 0.9 5 | cup 55, head 163, leaf 7.5
kale* | 11233 | 49 4.3 0.9 8.8 3.6 2.3 38 | cup ~40, bunch ~200, leaf ~20
spinach* | 11457 | 23 2.9 0.4 3.6 2.2 0.4 79 | cup 30, bunch 340, package 284
arugula | 11959 | 25 2.6 0.7 3.6 1.6 2 27 | cup 20, bunch ~120
watercress, cress | 11591 | 11 2.3 0.1 1.3 0.5 0.2 41 | cup 34, bunch ~100
mache | 11190 | 21 2 0.4 3.6 0 0 4 | cup 56
chard | 11147 | 19 1.8 0.2 3.7 1.6 1.1 213 | cup 36, leaf 48, bunch ~350
collard greens | 11161 | 32 3 0.6 5.4 4 0.5 17 | cup 36, bunch ~350
mustard greens | 11270 | 27 2.9 0.4 4.7 3.2 1.3 20 | cup 56
beet greens | 11086 | 22 2.2 0.1 4.3 3.7 0.5 226 | cup 38
turnip greens | 11568 | 32 1.5 0.3 7.1 3.2 0.8 40 | cup 55
escarole, frisee | 11213 | 17 1.3 0.2 3.4 3.1 0.3 22 | cup 50, head 513
endive | 11151 | 17 0.9 0.1 4 3.1 0 2 | cup 90, piece 53, head 53
radicchio | 11952 | 23 1.4 0.3 4.5 0.9 0.6 22 | cup 40, head ~250
dandelion | 11207 | 45 2.7 0.7 9.2 3.5 0.7 76 | cup 55
bok choy, choy sum | 11116 | 13 1.5 0.2 2.2 1 1.2 65 | cup 70, piece ~150, head ~150
onion, red onion, yellow onion, white onion | 11282 | 40 1.1 0.1 9.3 1.7 4.2 4 | cup 160, sliced 115, piece 110, small 70, large 150, slice 14
pearl onion, cipollini, pickled onion | 11282 | 40 1.1 0.1 9.3 1.7 4.2 4 | cup ~130, piece ~10
sweet onion | 11294 | 32 0.8 0.1 7.5 0.9 5 8 | cup ~160, sliced ~115, piece 331
shallot | 11677 | 72 2.5 0.1 16.8 3.2 7.9 12 | cup 160, piece ~35
scallion, ramp, green garlic | 11291 | 32 1.8 0.2 7.3 2.6 2.3 16 | cup 100, piece 15, small 5, large 25, stalk 15, bunch ~100
leek | 11246 | 61 1.5 0.3 14.2 1.8 3.9 20 | cup 89, piece 89
garlic | 11215 | 149 6.4 0.5 33 2.1 1 17 | cup 136, clove 3, piece 3, head ~40, bulb ~40
ginger, galangal | 11216 | 80 1.8 0.8 17.8 2 1.7 13 | cup 96, piece ~15, knob ~15, slice 2.2
horseradish | 02055 | 48 1.2 0.7 11.3 3.3 8 420 | cup 240
potato, russet potato, yukon gold potato, red potato, waxy potato | 11352 | 77 2 0.1 17.5 2.1 0.8 6 | cup 150, piece 213, small 170, large 369
new potato, fingerling potato | 11355 | 70 1.9 0.1 15.9 1.7 1.3 18 | cup 150, piece ~45
sweet potato | 11507 | 86 1.6 0.1 20 3 4.2 55 | cup 133, piece 130, mashed ~255
yam | 11601 | 118 1.5 0.2 28 4.1 0.5 9 | cup 150
carrot | 11124 | 41 0.9 0.2 9.6 2.8 4.7 69 | cup 128, grated 110, piece 61, small 50, large 72
baby carrot | 11960 | 35 0.6 0.1 8.2 2.9 4.8 78 | piece 10, large 15
parsnip | 11298 | 75 1.2 0.3 18 4.9 4.8 10 | cup 133, piece ~110
turnip | 11564 | 28 0.9 0.1 6.4 1.8 3.8 67 | cup 130, piece 122, small 61, large 183
rutabaga | 11435 | 37 1.1 0.2 8.6 2.3 4.5 12 | cup 140, piece 386, small 192, large 772
beet | 11080 | 43 1.6 0.2 9.6 2.8 6.8 78 | cup 136, piece 82
radish | 11429 | 16 0.7 0.1 3.4 1.6 1.9 39 | cup 116, piece 4.5, small 2, large 9, bunch ~150
daikon | 11430 | 18 0.6 0.1 4.1 1.6 2.5 21 | cup 116, piece 338
kohlrabi | 11241 | 27 1.7 0.1 6.2 3.6 2.6 20 | cup 135
jicama | 11603 | 38 0.7 0.1 8.8 4.9 1.8 4 | cup 120, piece 659, small 365, large 1200
jerusalem artichoke | 11226 | 73 2 0 17.4 1.6 9.6 4 | cup 150
taro | 11518 | 112 1.5 0.2 26 4.1 0.4 11 | cup 104
cassava | 11134 | 160 1.4 0.3 38 1.8 1.7 14 | cup 206
water chestnut | 11590 | 50 0.9 0.1 12.3 2.5 2.5 8 | cup 140
bamboo shoot | 11028 | 19 1.7 0.4 3.2 1.4 1.9 7 | cup 131
heart of palm | 11961 | 28 2.5 0.6 4.6 2.4 0 426 | cup 146
celery, celery leaf, chinese celery | 11143 | 16 0.7 0.2 3 1.6 1.3 80 | cup 101, piece 40, small 17, large 64, stalk 40, rib 40, stick 40
celeriac | 11141 | 42 1.5 0.3 9.2 1.8 1.6 100 | cup 156, piece ~500
tomato, vine tomato, heirloom tomato, beefsteak tomato, green tomato | 11529 | 18 0.9 0.2 3.9 1.2 2.6 5 | cup 180, piece 123, small 91, large 182, slice 20
cherry tomato, grape tomato | 11529 | 18 0.9 0.2 3.9 1.2 2.6 5 | cup 149, piece 17
plum tomato | 11529 | 18 0.9 0.2 3.9 1.2 2.6 5 | cup 180, piece 62
canned tomato | 11531 | 16 0.8 0.3 3.5 1.9 2.5 115 | cup 240, piece 111, small 82, large 164, can ~400
sun dried tomato | 11955 | 258 14.1 3 56 12.3 38 107 | cup 54, piece 2
tomatillo | 11954 | 32 1 1 5.8 1.9 3.9 1 | cup 132, piece 34
eggplant | 11209 | 25 1 0.2 5.9 3 3.5 2 | cup 82, piece 458
bell pepper, red bell pepper, yellow bell pepper, orange bell pepper, romano pepper | 11821 | 31 1 0.3 6 2.1 4.2 4 | cup 149, sliced 92, piece 119, small 74, large 164
green bell pepper, poblano, cubanelle | 11333 | 20 0.9 0.2 4.6 1.7 2.4 3 | cup 149, sliced 92, piece 119, small 74, large 164
roasted red pepper, pimiento, piquillo pepper | 11943 | 23 1.1 0.3 5.1 1.9 2.7 14 | cup 192, piece 66
chile, red chile, fresno | 11819 | 40 1.9 0.4 8.8 1.5 5.3 9 | cup 150, piece ~15
green chile, anaheim | 11670 | 40 2 0.2 9.5 1.5 5.1 7 | cup 150, piece ~15
jalapeno | 11979 | 29 0.9 0.4 6.5 2.8 4.1 3 | cup 90, piece 14
serrano, habanero, scotch bonnet, thai chile | 11977 | 32 1.7 0.4 6.7 3.7 3.8 10 | cup 105, piece 6.1
pepperoncini, banana pepper | 11976 | 27 1.7 0.5 5.3 3.4 1.9 13 | cup 124, piece 46, small 33, large 75
cucumber, english cucumber | 11205 | 15 0.7 0.1 3.6 0.5 1.7 2 | cup 104, piece 301, chopped ~135
persian cucumber, kirby | 11205 | 15 0.7 0.1 3.6 0.5 1.7 2 | cup 104, piece ~90, chopped ~135
zucchini | 11477 | 17 1.2 0.3 3.1 1 2.5 8 | cup 124, sliced 113, piece 196, small 118, large 323
yellow squash, pattypan | 11641 | 16 1.2 0.2 3.4 1.1 2.2 2 | cup 113, piece 196, small 118, large 323
squash, winter squash, kabocha, delicata, red kuri, hubbard | 11643 | 34 0.9 0.1 8.6 1.5 2.2 4 | cup 116, piece ~800
pumpkin | 11422 | 26 1 0.1 6.5 0.5 2.8 1 | cup 116
butternut squash | 11485 | 45 1 0.1 11.7 2 2.2 4 | cup 140, piece ~900
acorn squash | 11482 | 40 0.8 0.1 10.4 1.5 0 3 | cup 140, piece 431
spaghetti squash | 11492 | 31 0.6 0.6 6.9 1.5 2.8 17 | cup 101, piece ~900
okra | 11278 | 33 1.9 0.2 7.5 3.2 1.5 7 | cup 100, piece 12
artichoke | 11007 | 47 3.3 0.1 10.5 5.4 1 94 | piece 128, large 162
artichoke heart | 11008 | 53 2.9 0.3 11.9 5.7 1 60 | cup 168, can ~240
asparagus | 11011 | 20 2.2 0.1 3.9 2.1 1.9 2 | cup 134, piece 16, small 12, large 20, spear 16, stalk 16, bunch ~400
fennel | 11957 | 31 1.2 0.2 7.3 3.1 3.9 52 | cup 87, piece 234, bulb 234
rhubarb | 09307 | 21 0.9 0.2 4.5 1.8 1.1 4 | cup 122, stalk 51, stick 51
plantain | 09277 | 122 1.3 0.4 32 2.3 15 4 | cup 148, piece 179
corn | 11167 | 86 3.3 1.4 18.7 2 6.3 15 | cup 145, piece 102, small 73, large 143, ear 102, can ~250
creamed corn | 11174 | 72 1.7 0.4 18.1 1.2 3.2 261 | cup 256, can 482
hominy | 20030 | 72 1.5 0.9 14.3 2.5 1.8 345 | cup 165
pea | 11312 | 77 5.2 0.4 13.6 4.5 5 108 | cup 134, package 284
snow pea, sugar snap pea | 11300 | 42 2.8 0.2 7.5 2.6 4 4 | cup 98, whole 63
sprout, bean sprout | 11043 | 30 3 0.2 5.9 1.8 4.1 6 | cup 104
brussels sprout | 11098 | 43 3.4 0.3 8.9 3.8 2.2 25 | cup 88, piece 19
cabbage, green cabbage, pointed cabbage, coleslaw mix | 11109 | 25 1.3 0.1 5.8 2.5 3.2 18 | cup 89, grated 70, piece 908, small 714, large 1248, head 908, leaf 23, sliced 70
red cabbage | 11112 | 31 1.4 0.2 7.4 2.1 3.8 27 | cup 89, grated 70, piece 839, small 567, large 1134, head 839, sliced 70
savoy cabbage | 11114 | 27 2 0.1 6.1 3.1 2.3 28 | cup 70, piece ~800, head ~800
napa cabbage | 11119 | 16 1.2 0.2 3.2 1.2 1.4 9 | cup 76, piece ~900, head ~900
broccoli, broccolini | 11090 | 34 2.8 0.4 6.6 2.6 1.7 33 | cup 91, bunch 608, stalk 151, piece ~350, head ~350
broccoli rabe | 11096 | 22 3.2 0.5 2.9 2.7 0.4 33 | cup 40
cauliflower, cauliflower rice, romanesco | 11135 | 25 1.9 0.3 5 2 1.9 30 | cup 107, piece 588, small 265, large 840, head 588
green bean* | 11052 | 31 1.8 0.2 7 2.7 3.3 6 | cup 100, piece 5.5
mushroom, button mushroom, wild mushroom, shimeji | 11260 | 22 3.1 0.3 3.3 1 2 5 | cup 70, whole 96, piece 18, small 10, large 23
cremini | 11266 | 22 2.5 0.1 4.3 0.6 1.7 6 | cup 72, whole 87, piece 20
portobello | 11265 | 22 2.1 0.3 3.9 1.3 2.5 9 | cup 86, piece 84
shiitake | 11238 | 34 2.2 0.5 6.8 2.5 2.4 9 | cup ~70, piece 19
oyster mushroom, king oyster mushroom | 11987 | 33 3.3 0.4 6.1 2.3 1.1 18 | cup 86
chanterelle | 11239 | 38 1.5 0.5 6.9 3.8 1.2 9 | cup 54
morel | 11240 | 31 3.1 0.6 5.1 2.8 0.6 21 | cup 66
enoki | 11950 | 37 2.7 0.3 7.8 2.7 0.2 3 | cup 64, piece 3, large 5
maitake | 11993 | 31 1.9 0.2 7 2.7 2.1 1 | cup 70
nopal | 11963 | 16 1.3 0.1 3.3 2.2 1.1 21 | cup 86
purslane | 11427 | 20 2 0.4 3.4 0 0 45 | cup 43
chayote | 11149 | 19 0.8 0.1 4.5 1.7 1.7 2 | cup 132
bitter melon | 11024 | 17 1 0.2 3.7 2.8 0 5 | cup 93
bottle gourd | 11218 | 14 0.6 0 3.4 0.5 0 2 | cup 116
lotus root | 11254 | 74 2.6 0.1 17.2 4.9 0 40
burdock | 11104 | 72 1.5 0.1 17.3 3.3 2.9 5 | cup 118
alfalfa sprout | 11001 | 23 4 0.7 2.1 1.9 0.2 6 | cup 33
grape leaf | 11975 | 69 4.3 2 11.7 9.9 0 2853
sorrel | 11616 | 22 2 0.7 3.2 2.9 0 4 | cup 133
water spinach | 11503 | 19 2.6 0.2 3.1 2.1 0 113 | cup 56
salsify | 11437 | 82 3.3 0.2 18.6 3.3 0 20 | cup 133
mashed potato | 11934 | 113 1.9 4.2 16.8 1.5 1.4 317 | cup 210
french fries | 11402 | 147 2.2 4.7 25 1.9 0.2 332
`

export const FRUIT_FIGURES = `
lemon zest, lime zest, citrus zest | 09156 | 47 1.5 0.3 16 10.6 4.2 6 | cup 96, piece ~6
orange zest, grapefruit zest, mandarin zest | 09216 | 97 1.5 0.2 25 10.6 0 3 | cup 96, piece ~12
lemon juice, citrus juice, yuzu juice | 09152 | 22 0.3 0.2 6.9 0.3 2.5 1 | cup 244, piece 48
lime juice, key lime juice | 09160 | 25 0.4 0.1 8.4 0.4 1.7 2 | cup 242, piece 44
lemon, meyer lemon | 09150 | 29 1.1 0.3 9.3 2.8 2.5 2 | piece 58, slice 7, wedge 7
lime | 09159 | 30 0.7 0.2 10.5 2.8 1.7 2 | piece 67
orange, navel orange, blood orange, cara cara, seville orange | 09200 | 47 0.9 0.1 11.8 2.4 9.3 0 | cup 180, small 96, large 184, piece 131
mandarin | 09218 | 53 0.8 0.3 13.3 1.8 10.6 2 | cup 195, piece 88, small 76, large 120
grapefruit | 09111 | 32 0.6 0.1 8.1 1.1 7 0 | cup 230, piece 256
kumquat | 09149 | 71 1.9 0.9 15.9 6.5 9.4 10 | piece 19
strawberry | 09316 | 32 0.7 0.3 7.7 2 4.9 1 | cup 152, mashed 232, sliced 166, piece 12, small 7, large 18
raspberry | 09302 | 52 1.2 0.7 11.9 6.5 4.4 1 | cup 123, piece 1.9
berry, blueberry | 09050 | 57 0.7 0.3 14.5 2.4 10 1 | cup 148
blackberry | 09042 | 43 1.4 0.5 9.6 5.3 4.9 1 | cup 144
cranberry | 09078 | 46 0.5 0.1 12 3.6 4.3 2 | cup 110, whole 100
gooseberry | 09107 | 44 0.9 0.6 10.2 4.3 0 1 | cup 150
blackcurrant | 09083 | 63 1.4 0.4 15.4 0 0 2 | cup 112
redcurrant | 09084 | 56 1.4 0.2 13.8 4.3 7.4 1 | cup 112
peach* | 09236 | 39 0.9 0.3 9.5 1.5 8.4 0 | cup 154, piece 150, small 130, large 175
nectarine | 09191 | 44 1.1 0.3 10.6 1.7 7.9 0 | cup 143, piece 142, small 129, large 156
apricot | 09021 | 48 1.4 0.4 11.1 2 9.2 1 | cup 155, piece 35
plum | 09279 | 46 0.7 0.3 11.4 1.4 9.9 0 | cup 165, piece 66
cherry, sweet cherry | 09070 | 63 1.1 0.2 16 2.1 12.8 0 | cup 154, piece 8.2
sour cherry | 09063 | 50 1 0.3 12.2 1.6 8.5 3 | cup 155
maraschino cherry, candied cherry | 09328 | 165 0.2 0.2 42 3.2 39 4 | piece 5
melon, cantaloupe | 09181 | 34 0.8 0.2 8.2 0.9 7.9 16 | cup 177, chopped 160, piece 552, small 441, large 814
watermelon | 09326 | 30 0.6 0.1 7.5 0.4 6.2 1 | cup 154, piece 4518
honeydew | 09184 | 36 0.5 0.1 9.1 0.8 8.1 18 | cup 170, piece 1000
apple* | 09003 | 52 0.3 0.2 13.8 2.4 10.4 1 | cup 125, sliced 109, piece 182, small 149, large 223
crab apple | 09077 | 76 0.4 0.3 19.9 0 0 1 | cup 110
pear* | 09252 | 57 0.4 0.1 15.2 3.1 9.8 1 | cup 140, chopped 161, piece 178, small 148, large 230
grape* | 09132 | 69 0.7 0.2 18.1 0.9 15.5 2 | cup 151, piece 4.9
banana | 09040 | 89 1.1 0.3 23 2.6 12.2 1 | cup 225, sliced 150, piece 118, small 101, large 136
pineapple | 09266 | 50 0.5 0.1 13.1 1.4 9.8 1 | cup 165, piece 905, slice 84
mango | 09176 | 60 0.8 0.4 15 1.6 13.7 1 | cup 165, piece 336
papaya | 09226 | 43 0.5 0.3 10.8 1.7 7.8 8 | cup 145, mashed 230, piece ~450
fig | 09089 | 74 0.8 0.3 19.2 2.9 16.3 1 | piece 50, small 40, large 64
kiwi | 09148 | 61 1.1 0.5 14.7 3 9 3 | cup 180, piece 69
persimmon | 09263 | 70 0.6 0.2 18.6 3.6 12.5 1 | piece 168
passion fruit | 09231 | 97 2.2 0.7 23 10.4 11.2 28 | cup 236, piece 18
pomegranate, pomegranate seed | 09286 | 83 1.7 1.2 18.7 4 13.7 3 | cup 174, piece 282
avocado | 09037 | 160 2 14.7 8.5 6.7 0.7 7 | cup 150, mashed 230, piece ~150
coconut, shredded coconut | 12108 | 660 6.9 65 24 16.3 7.3 37 | cup ~80
dried apricot | 09032 | 241 3.4 0.5 63 7.3 53 10 | cup 130, piece 7
dried apple | 09011 | 243 0.9 0.3 66 8.7 57 87 | cup 86
dried cranberry, craisin | 09079 | 308 0.2 1.1 83 5.3 73 5 | cup 160
dried cherry | 09044 | 333 1.3 0.7 80 2.5 67 13 | cup 160
dried fig | 09094 | 249 3.3 0.9 64 9.8 48 10 | cup 149, piece 8.4
dried fruit, raisin | 09298 | 299 3.1 0.5 79 3.7 59 11 | cup 145, small 43, packed 165
golden raisin | 09297 | 302 3.4 0.5 80 4 59 12 | cup 145, packed 165
currant | 09085 | 283 4.1 0.3 74 6.8 67 8 | cup 144
prune | 09291 | 240 2.2 0.4 64 7.1 38 2 | cup 174, piece 9.5
date | 09087 | 282 2.5 0.4 75 8 63 2 | cup 147, piece 7.1
goji berry | 09110 | 349 14.3 0.4 77 13 46 298 | cup 90
quince | 09296 | 57 0.4 0.1 15.3 1.9 0 4
guava | 09139 | 68 2.5 0.9 14.3 5.4 8.9 2 | cup 165
lychee | 09164 | 66 0.8 0.4 16.5 1.3 15.2 1 | cup 190
jackfruit | 09144 | 95 1.7 0.6 23 1.5 19.1 2 | cup 165
pomelo | 09295 | 38 0.8 0 9.6 1 0 1 | cup 190
star fruit | 09060 | 31 1 0.3 6.7 2.8 4 2 | cup 132, sliced 108, piece 91, small 70, large 124
elderberry | 09088 | 73 0.7 0.5 18.4 7 0 6 | cup 145
mulberry | 09190 | 43 1.4 0.4 9.8 1.7 8.1 10 | cup 140
dried peach | 09246 | 239 3.6 0.8 61 8.2 42 7 | cup 160
dried pear | 09259 | 262 1.9 0.6 70 7.5 62 6 | cup 180
dried blueberry | 09163 | 317 2.5 2.5 80 7.5 68 3 | cup 160
`
