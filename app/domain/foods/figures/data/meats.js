// index.js gives the format and the source of these rows.

export const MEAT_FIGURES = `
ground beef, ground meat, burger | 23567 | 215 18.6 15 0 0 0 66 | piece ~113
beef, stewing beef, stew meat | 23093 | 128 22 4.5 0.2 0 0 80
chuck roast, chuck steak | 13809 | 244 19.2 18 0 0 0 62
steak*, sirloin | 13929 | 201 20 12.7 0 0 0 52 | piece ~280
ribeye, prime rib | 23267 | 259 24 17.2 1.8 0 0 86 | piece ~340
flank steak, skirt steak | 13065 | 165 21 8.3 0 0 0 54 | piece ~680
filet mignon, beef tenderloin | 13917 | 247 19.6 18.2 0 0 0 50 | piece 164
top round, round steak, rump | 13868 | 192 21 11.5 0 0 0 56
brisket | 13803 | 251 18.4 19.1 0 0 0 69
short rib | 13147 | 388 14.4 36 0 0 0 49 | refuse 27
veal, osso buco | 17088 | 144 19.4 6.8 0 0 0 82
ground veal | 17142 | 197 18.6 13.1 0 0 0 103
pork, pork loin | 10020 | 198 19.7 12.6 0 0 0 50
ground pork | 10219 | 263 16.9 21 0 0 0 56
pork chop | 10036 | 170 21 9 0 0 0 55 | refuse 25, piece 199
pork tenderloin | 10218 | 120 21 3.5 0 0 0 52 | piece 505
pork shoulder | 10080 | 186 17.4 12.4 0 0 0 61 | refuse 24
pork belly | 10005 | 518 9.3 53 0 0 0 32
pork rib | 10088 | 277 15.5 23 0 0 0 81 | refuse 30, rack ~900
bacon, streaky bacon, lardon, pancetta, guanciale | 10123 | 417 12.6 40 1.3 0 1 662 | slice 28, strip 28, rasher 28, piece 28, package 442
ham, gammon, black forest ham | 07029 | 163 16.6 8.6 3.8 1.3 0 1143 | cup ~140, slice 28
prosciutto, serrano ham, speck | 10141 | 195 28 8.3 0.3 0 0 2695 | slice ~14
sausage, sausage meat, breakfast sausage, chipolata, bratwurst | 07063 | 288 15.4 25 0.9 0 0.9 739 | piece ~60, link 25
italian sausage | 07036 | 346 14.3 31 0.7 0 0 731 | piece 91, link 91
smoked sausage, andouille, kielbasa, linguica | 07075 | 320 12 29 2.4 0 0 911 | piece ~85, link ~85
turkey sausage, chicken sausage | 07955 | 155 18.8 8.1 0.5 0 0 593 | piece ~85, link ~85
chorizo | 07019 | 455 24 38 1.9 0 0 1235 | piece 60, link 60
pepperoni | 07057 | 504 19.3 46 1.2 0 0 1582 | slice 2, piece 2
salami, soppressata | 07071 | 407 23 34 1.6 0 0 2260 | slice 10
hot dog | 07950 | 290 10.3 26 4.2 0 0 1090 | piece 52
lamb | 17001 | 267 16.9 22 0 0 0 58
ground lamb | 17224 | 282 16.6 23 0 0 0 59
lamb chop, rack of lamb | 17023 | 310 16.3 27 0 0 0 56 | refuse 21, piece 95
leg of lamb, lamb shank | 17011 | 230 17.9 17.1 0 0 0 56 | refuse 21
lamb shoulder, lamb neck | 17035 | 264 16.6 21 0 0 0 61 | refuse 21
chicken, whole chicken | 05006 | 215 18.6 15.1 0 0 0 70 | refuse 32, piece 920
chicken breast, chicken tender, breast | 05062 | 120 23 2.6 0 0 0 45 | piece ~200
chicken thigh, thigh | 05091 | 221 16.5 16.6 0.3 0 0 81 | piece ~150
chicken wing, wing | 05100 | 191 17.5 12.8 0 0 0 84 | refuse 38, piece ~55
chicken drumstick, drumstick | 05066 | 161 18.1 9.2 0.1 0 0 106 | refuse ~33, piece ~85
chicken leg | 05075 | 214 16.4 15.9 0.2 0 0 84 | refuse 27, piece ~250
chicken liver | 05027 | 119 16.9 4.8 0.7 0 0 71 | piece 44
ground chicken | 05332 | 143 17.4 8.1 0 0 0 60
rotisserie chicken | 05013 | 190 29 7.4 0 0 0 86 | cup 140, piece ~560
cornish hen | 05307 | 200 17.1 14 0 0 0 61 | refuse 39, piece 336
turkey | 05165 | 143 22 5.6 0.1 0 0.1 112 | refuse 29, piece 5002
ground turkey | 05305 | 148 19.7 7.7 0 0 0 58
turkey breast | 05191 | 157 22 7 0 0 0 59
duck | 05139 | 404 11.5 39 0 0 0 63 | refuse 28, piece 1268
venison | 17164 | 120 23 2.4 0 0 0 51
elk | 17166 | 111 23 1.4 0 0 0 58
rabbit | 17177 | 136 20 5.5 0 0 0 41
corned beef | 13346 | 198 14.7 14.9 0.1 0 0 1217
roast beef | 07043 | 115 18.6 3.7 0.6 0 0.3 853
pastrami | 13355 | 147 22 5.8 0.4 0 0.1 1078
canadian bacon | 10130 | 110 20 2.6 1.3 0 0.9 751
turkey bacon | 07254 | 226 15.9 16.9 1.9 0 0 1069
salt pork | 10165 | 748 5 81 0 0 0 2684
mortadella, bologna | 07050 | 311 16.4 25 3 0 0 1246
black pudding | 07005 | 379 14.6 35 1.3 0 1.3 680
duck breast, duck leg | 05139 | 404 11.5 39 0 0 0 63 | piece ~250
goose | 05146 | 371 15.9 34 0 0 0 73
quail | 05157 | 192 19.6 12.1 0 0 0 53
pheasant | 05153 | 181 23 9.3 0 0 0 40
pigeon | 05160 | 294 18.5 24 0 0 0 54 | refuse 23
goat | 17168 | 109 21 2.3 0 0 0 82
bison | 17330 | 223 18.7 15.9 0 0 0 66
liver | 13325 | 135 20 3.6 3.9 0 0 69
`

export const SEAFOOD_FIGURES = `
fish, white fish, cod, hake, pollock | 15015 | 82 17.8 0.7 0 0 0 54 | piece ~170
haddock | 15033 | 74 16.3 0.5 0 0 0 213 | piece 193
halibut | 15036 | 91 18.6 1.3 0 0 0 68 | piece ~170
sole, flounder, plaice | 15028 | 70 12.4 1.9 0 0 0 296 | piece 163
bass, bream | 15091 | 97 18.4 2 0 0 0 68 | piece 129
snapper | 15101 | 100 21 1.3 0 0 0 64 | piece 218
tilapia | 15261 | 96 20 1.7 0 0 0 52 | piece 116
trout | 15240 | 141 19.9 6.2 0 0 0 51 | piece 79
mackerel | 15046 | 205 18.6 13.9 0 0 0 90 | piece 112
swordfish | 15110 | 144 19.7 6.7 0 0 0 81 | piece 136
monkfish | 15054 | 76 14.5 1.5 0 0 0 18
catfish | 15234 | 119 15.2 5.9 0 0 0 98 | piece 159
salmon | 15236 | 208 20 13.4 0 0 0 59 | piece ~170
smoked salmon | 15077 | 117 18.3 4.3 0 0 0 672 | cup 136, slice ~20
tuna, yellowfin, albacore | 15127 | 109 24 0.5 0 0 0 45 | piece ~170
anchovy, anchovy paste | 15002 | 210 29 9.7 0 0 0 3668 | piece 4, can 45
sardine | 15088 | 208 25 11.4 0 0 0 307 | piece 12, can 92
shrimp, jumbo shrimp | 15149 | 71 13.6 1 0.9 0 0 566 | cup ~145, piece ~12
crab, crabmeat | 15139 | 87 18.1 1.1 0 0 0 293 | cup ~135
lobster, lobster tail | 15147 | 77 16.5 0.8 0 0 0 423 | piece 150
clam* | 15157 | 86 14.7 1 3.6 0 0 601 | cup 227, piece 14.5, small 9, large 20, refuse ~80
mussel | 15164 | 86 11.9 2.2 3.7 0 0 286 | cup 150, piece 16, small 10, large 20, refuse ~65
oyster | 15167 | 51 5.7 1.7 2.7 0 0.6 85 | cup 248, piece 14
scallop, sea scallop, bay scallop | 15172 | 69 12.1 0.5 3.2 0 0 392 | piece ~25
squid | 15175 | 92 15.6 1.4 3.1 0 0 44
mahi mahi | 15023 | 85 18.5 0.7 0 0 0 88
grouper | 15031 | 92 19.4 1 0 0 0 53
rockfish | 15070 | 90 18.4 1.3 0 0 0 74
whiting, hoki | 15132 | 90 18.3 1.3 0 0 0 72
lingcod | 15045 | 85 17.7 1.1 0 0 0 59
herring | 15039 | 158 18 9 0 0 0 90
salt cod | 15018 | 290 63 2.4 0 0 0 7027
octopus | 15166 | 82 14.9 1 2.2 0 0 230
crayfish | 15145 | 77 16 0.9 0 0 0 58
caviar | 15012 | 264 25 17.9 4 0 0 1500 | cup 256
surimi | 15109 | 99 15.2 0.9 6.8 0 0 143
`
