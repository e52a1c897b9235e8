// index.js gives the format and the source of these rows.

export const HERB_FIGURES = `
herb, parsley*, chervil, tarragon | 11297 | 36 3 0.8 6.3 3.3 0.8 56 | cup 60, bunch ~60, sprig 1
basil* | 02044 | 23 3.1 0.6 2.6 1.6 0.3 4 | cup 24, chopped 42, packed ~40, leaf 0.5, bunch ~50
thyme* | 02049 | 101 5.6 1.7 24 14 0 9 | cup 38, sprig ~0.5
rosemary | 02063 | 131 3.3 5.9 21 14.1 0 26 | cup 27, sprig ~1.5
sage | 02038 | 315 10.6 12.8 61 40 1.7 11 | cup 32
oregano* | 02027 | 265 9 4.3 69 43 4.1 25 | cup 48, ground 86
marjoram | 02023 | 271 12.7 7 61 40 4.1 77 | cup 27
dill | 02045 | 43 3.5 1.1 7 2.1 0 61 | cup ~48, sprig 0.2, bunch ~30
mint* | 02065 | 44 3.3 0.7 8.4 6.8 0 30 | cup ~30, chopped ~50, leaf 0.15, bunch ~30
chive* | 11156 | 30 3.3 0.7 4.3 2.5 1.9 3 | cup 48, bunch ~25
cilantro | 11165 | 23 2.1 0.5 3.7 2.8 0.9 46 | cup 16, chopped ~40, packed ~40, sprig 2.2, bunch ~60
bay leaf | 02004 | 313 7.6 8.4 75 26 0 23 | cup 29, piece ~0.2, leaf ~0.2
lemongrass | 11972 | 99 1.8 0.5 25 0 0 6 | cup 67, stalk ~20, piece ~20
summer savory | 02039 | 272 6.7 5.9 69 46 0 24 | cup 70
`

export const SPICE_FIGURES = `
onion powder | 02026 | 341 10.4 1 79 15.2 6.6 73 | cup 110
onion flake | 11284 | 349 8.9 0.5 83 9.2 37 21 | cup 56
garlic powder | 02020 | 331 16.6 0.7 73 9 2.4 60 | cup 155
ground ginger | 02021 | 335 9 4.2 72 14.1 3.4 27 | cup 83
cayenne, red pepper flake*, kashmiri chili, espelette | 02031 | 318 12 17.3 57 27 10.3 30 | cup 85
paprika* | 02028 | 282 14.1 12.9 54 35 10.3 68 | cup 109
chili powder | 02009 | 282 13.5 14.3 50 35 7.2 2867 | cup 128
ancho, mulato | 11978 | 281 11.9 8.2 51 22 0 43 | piece 17
guajillo, pasilla | 11982 | 345 12.3 15.8 51 27 0 89 | piece 7
chile de arbol | 11962 | 324 10.6 5.8 70 29 41 91 | cup 37, piece 0.5
chipotle, calabrian chile | 11632 | 27 0.9 0.9 4.7 2.6 2.1 1671 | cup 136, sliced 104, piece 22
fennel seed | 02018 | 345 15.8 14.9 52 40 0 88 | cup 93
celery seed | 02007 | 392 18.1 25 41 11.8 0.7 160 | cup 104
cumin* | 02014 | 375 17.8 22 44 10.5 2.3 168 | cup 96
cinnamon | 02010 | 247 4 1.2 81 53 2.2 10 | cup 125
nutmeg | 02025 | 525 5.8 36 49 21 3 16 | cup 112
mace | 02022 | 475 6.7 32 51 20 0 80 | cup 85
clove | 02011 | 274 6 13 66 34 2.4 277 | cup 104
allspice | 02001 | 263 6.1 8.7 72 22 0 77 | cup 96
cardamom* | 02006 | 311 10.8 6.7 68 28 0 18 | cup 93
turmeric | 02043 | 312 9.7 3.3 67 23 3.2 27 | cup 150
saffron | 02037 | 310 11.4 5.8 65 3.9 0 148 | cup 34
anise | 02002 | 337 17.6 15.9 50 14.6 0 16 | cup 107
caraway | 02005 | 333 19.8 14.6 50 38 0.6 17 | cup 107
fenugreek | 02019 | 323 23 6.4 58 25 0 67 | cup 178
salt, table salt, sea salt, himalayan salt, pickling salt, rock salt, black salt | 02047 | 0 0 0 0 0 0 38758 | cup 292
kosher salt | 02047 | 0 0 0 0 0 0 38758 | cup ~190, diamond ~150, morton ~245
flaky salt | 02047 | 0 0 0 0 0 0 38758 | cup ~130
black pepper, peppercorn | 02030 | 251 10.4 3.3 64 25 0.6 20 | cup 110, whole 139
white pepper | 02032 | 296 10.4 2.1 69 26 0 5 | cup 114
coriander, coriander seed, ground coriander | 02013 | 298 12.4 17.8 55 42 0 35 | cup 80
curry powder, masala*, five spice, ras el hanout, baharat, berbere, sambar powder | 02015 | 325 14.3 14 56 53 2.8 52 | cup 101
pumpkin pie spice, apple pie spice, mixed spice | 02035 | 342 5.8 12.6 69 14.8 7.8 52 | cup 90
italian seasoning, herbes de provence | 02027 | 265 9 4.3 69 43 4.1 25 | cup 48, ground 86
poultry seasoning | 02034 | 307 9.6 7.5 66 11.3 1.8 27 | cup 70
taco seasoning, fajita seasoning, cajun seasoning, barbecue rub | 02075 | 322 4.5 0 58 13.3 10.8 7203 | cup 137, package ~28
mustard seed, mustard powder | 02024 | 508 26 36 28 12.2 6.8 13 | cup 101
cinnamon stick | 02010 | 247 4 1.2 81 53 2.2 10
star anise | 02002 | 337 17.6 15.9 50 14.6 0 16
dill seed | 02016 | 305 16 14.5 55 21 0 20 | cup 106
seasoned salt, garlic salt, celery salt, onion salt, smoked salt | 02047 | 0 0 0 0 0 0 38758
sazon | 02074 | 0 0 0 0 0 0 17000 | cup 192
`
