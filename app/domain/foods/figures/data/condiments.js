// index.js gives the format and the source of these rows.

export const FAT_FIGURES = `
oil* | 04582 | 884 0 100 0 0 0 0 | cup 218
olive oil* | 04053 | 884 0 100 0 0 0 2 | cup 216
sesame oil* | 04058 | 884 0 100 0 0 0 0 | cup 218
coconut oil | 04047 | 892 0 99 0 0 0 0 | cup 218
cooking spray* | 04679 | 792 0.3 79 21 0 0 59
shortening | 04031 | 884 0 100 0 0 0 0 | cup 205
lard, bacon fat, dripping | 04002 | 902 0 100 0 0 0 0 | cup 205
duck fat, goose fat | 04574 | 882 0 100 0 0 0 0 | cup 205
schmaltz | 04542 | 900 0 100 0 0 0 0 | cup 205
walnut oil | 04528 | 884 0 100 0 0 0 0 | cup 218
hazelnut oil | 04532 | 884 0 100 0 0 0 0 | cup 218
almond oil | 04529 | 884 0 100 0 0 0 0 | cup 218
tallow | 04001 | 902 0 100 0 0 0 0 | cup 205
suet | 13335 | 854 1.5 94 0 0 0 7
`

export const SAUCE_FIGURES = `
tomato paste | 11546 | 82 4.3 0.5 18.9 4.1 12.2 59 | cup 264, can 170
tomato sauce | 11549 | 24 1.2 0.3 5.3 1.5 3.6 474 | cup 245, can ~227
passata | 11547 | 38 1.6 0.2 9 1.9 4.8 28 | cup 250
pasta sauce, marinara, pizza sauce, arrabbiata | 06931 | 50 1.4 1.6 7.4 1.8 4.9 437 | cup 264, jar ~680
ketchup | 11935 | 101 1 0.1 27 0.3 21 907 | cup 240
barbecue sauce | 06150 | 172 0.8 0.6 41 0.9 33 1027 | cup 286
worcestershire sauce | 06971 | 78 0 0 19.5 0 10 980 | cup 275
hot sauce, buffalo sauce | 06168 | 11 0.5 0.4 1.8 0.3 1.3 2643 | cup 226
sriracha, chili garlic sauce, sambal oelek, sambal, chili paste* | 06631 | 93 1.9 0.9 19.2 2.2 15.1 2124 | cup 312
chili sauce | 06972 | 92 2.5 0.3 19.8 2.4 13.3 1338 | cup 273
pesto | 06626 | 418 9.8 38 10.1 1.8 6.3 603 | cup 252
enchilada sauce, adobo sauce | 27063 | 30 0.6 0.9 4.9 0.5 1.8 547 | cup 224, can 283
soy sauce, light soy sauce, dark soy sauce | 16123 | 53 8.1 0.6 4.9 0.8 0.4 5493 | cup 255
tamari | 16124 | 60 10.5 0.1 5.6 0.8 1.7 5586 | cup 288
teriyaki | 06112 | 89 5.9 0 15.6 0.1 14.1 3833 | cup 288
hoisin | 06175 | 220 3.3 3.4 44 2.8 27 1615 | cup 256
fish sauce | 06179 | 35 5.1 0 3.6 0 3.6 7851 | cup 288
oyster sauce | 06176 | 51 1.4 0.3 10.9 0.3 0 2733 | cup 288
sweet and sour sauce, sweet chili sauce | 27050 | 150 0.3 0 38 0.1 18.8 371 | cup 280
peanut sauce | 27059 | 257 6.3 16 22 1.8 17.1 1338 | cup 288
cranberry sauce | 09081 | 159 0.9 0.1 40 1.1 32 5 | cup 277
tamarind, tamarind paste | 09322 | 239 2.8 0.6 63 5.1 39 28 | cup 120
mustard, dijon mustard, yellow mustard, english mustard, whole grain mustard, brown mustard | 02046 | 60 3.7 3.3 5.8 4 0.9 1104 | cup 249
mayonnaise, kewpie, aioli | 04025 | 680 1 75 0.6 0 0.6 635 | cup 220
salsa, pico de gallo | 06164 | 29 1.5 0.2 6.6 1.9 4 711 | cup 260
salsa verde | 27047 | 38 1.1 0.9 6.4 1.9 3.5 600 | cup 240
ranch dressing | 04639 | 430 1.3 45 5.9 0 4.7 901 | cup 240
blue cheese dressing | 04539 | 484 1.4 51 4.8 0.4 3.5 642 | cup 245
caesar dressing | 43015 | 542 2.2 58 3.3 0.5 2.8 1209 | cup 235
italian dressing | 04114 | 240 0.4 21 12.1 0 10.8 993 | cup 235
dressing, vinaigrette | 04135 | 449 0 50 2.5 0 2.5 1 | cup 250
miso*, doenjang, gochujang, doubanjiang | 16112 | 198 12.8 6 25 5.4 6.2 3728 | cup 275
hummus | 16158 | 166 7.9 9.6 14.3 6 0 379 | cup 246
vinegar* | 02053 | 18 0 0 0 0 0 2 | cup 238
apple cider vinegar | 02048 | 21 0 0 0.9 0 0.4 5 | cup 239
wine vinegar* | 02068 | 19 0 0 0.3 0 0 8 | cup 239
balsamic vinegar, white balsamic | 02069 | 88 0.5 0 17 0 14.9 23 | cup 255
olive, black olive, kalamata | 09193 | 115 0.8 10.7 6.3 3.2 0 735 | cup 134, small 3.2, large 4.4, piece 3.8
green olive | 09195 | 145 1 15.3 3.8 3.3 0.5 1556 | cup ~135, piece 2.7
caper | 02054 | 23 2.4 0.9 4.9 3.2 0.4 2348 | cup 138
pickle, dill pickle, gherkin | 11937 | 12 0.5 0.3 2.4 1 1.1 809 | cup 143, piece ~65, slice 7
relish, pickle relish | 11945 | 130 0.4 0.5 35 1.1 29 811 | cup 245
sauerkraut | 11439 | 19 0.9 0.1 4.3 2.9 1.8 661 | cup 142
kimchi | 11118 | 15 1.1 0.5 2.4 1.6 1.1 498 | cup 150
steak sauce, brown sauce | 27048 | 95 1.3 0.2 22 1.5 9.8 1647 | cup 272
tartar sauce, remoulade | 27049 | 211 1 16.7 13.3 0.5 4.3 667
cocktail sauce | 27051 | 124 1.4 1.1 28 1.8 11.8 983 | cup 240
plum sauce | 06151 | 184 0.9 1 43 0.7 0 538 | cup 305
miracle whip, salad cream | 04018 | 250 0.7 22 14.8 0 10 653 | cup 235
thousand island | 04017 | 379 1.1 35 14.6 0.8 15.2 962 | cup 250
french dressing | 04120 | 457 0.8 45 15.6 0 15.9 836 | cup 250
gravy | 06116 | 53 3.8 2.4 4.8 0.4 0.2 560 | cup 233
cheese sauce | 06930 | 174 6.7 13.3 6.8 0.5 0.4 828 | cup 252
bread and butter pickle | 11948 | 122 0.4 0.3 34 1.1 27 18 | cup 170
maggi, liquid aminos | 16125 | 60 7 0.5 7.8 0.5 1.3 6820 | cup 232
colatura | 06179 | 35 5.1 0 3.6 0 3.6 7851 | cup 288
yeast extract | 43406 | 185 24 0.9 20 6.5 1.6 3380 | cup 288
`

export const STOCK_FIGURES = `
stock, chicken stock, turkey stock, pork stock, ham stock, duck stock, bone broth | 06194 | 6 0.6 0.2 0.4 0 0.4 371 | cup 249, can ~411, carton ~950
beef stock, veal stock, lamb stock | 06008 | 7 1.1 0.2 0 0 0 372 | cup 240, can 435, carton 960
vegetable stock, mushroom stock | 06700 | 5 0.2 0.1 0.9 0 0.6 296 | cup ~240, can 390, carton 926
fish stock, seafood stock, shrimp stock, dashi | 06963 | 16 2 0.6 0.4 0 0.1 318 | cup 244
bouillon, chicken bouillon, vegetable bouillon | 06080 | 267 16.7 13.9 18 0 17.4 23875 | cup ~150, cube 4, piece 4
beef bouillon | 06075 | 213 16 8.9 17.4 0 16.7 26000 | cup ~150, cube 3.6, piece 3.6
cream of mushroom soup | 06043 | 79 1.4 5.3 6.8 0.7 0.4 691 | cup 252, can ~305
cream of chicken soup | 06016 | 90 2.4 5.8 7.2 0 0.5 702 | cup 252, can 305
onion soup mix | 06094 | 293 7.5 0.3 65 6.6 4.7 8031 | package 39, envelope 39
cream of celery soup | 06010 | 72 1.3 4.5 7 0.6 1.4 516 | cup 252
clam juice | 15162 | 2 0.4 0 0.1 0 0 215 | cup 240
`
