// index.js gives the format and the source of these rows.

export const DRINK_FIGURES = `
water* | 14411 | 0 0 0 0 0 0 4 | cup 237
ice | 14411 | 0 0 0 0 0 0 4 | cup ~140
club soda | 14121 | 0 0 0 0 0 0 21 | cup 237, can 355
vodka, gin*, rum*, tequila*, whiskey*, brandy*, mezcal | 14037 | 231 0 0 0 0 0 1 | cup 222
liqueur* | 14414 | 336 0.1 0.3 47 0 38 8 | cup 278
wine, rose wine, vermouth* | 14084 | 83 0.1 0 2.7 0 0.8 5 | cup 236
red wine* | 14096 | 85 0.1 0 2.6 0 0.6 4 | cup 235, bottle ~745
white wine*, sparkling wine* | 14106 | 82 0.1 0 2.6 0 1 5 | cup 235, bottle ~745
sherry*, madeira, marsala | 14536 | 152 0.2 0 11.7 0 1.1 9 | cup 236
port, dessert wine | 14057 | 160 0.2 0 13.7 0 7.8 9 | cup 236
rice wine* | 43479 | 134 0.5 0 5 0 0 2 | cup 233
beer* | 14003 | 43 0.5 0 3.5 0 0 4 | cup 238, can 356, bottle 356
coffee, cold brew | 14209 | 1 0.1 0 0 0 0 2 | cup 237
espresso | 14210 | 9 0.1 0.2 1.7 0 0 14 | cup 237
instant coffee | 14214 | 353 12.2 0.5 75 0 0 37 | cup 48
orange juice, blood orange juice | 09206 | 45 0.7 0.2 10.4 0.2 8.4 1 | cup 248, piece 86
apple juice, apple cider, cider* | 09016 | 46 0.1 0.1 11.3 0.2 9.6 4 | cup 248
grapefruit juice | 09128 | 39 0.5 0.1 9.2 0.1 9.1 1 | cup 247
pineapple juice | 09273 | 53 0.4 0.1 12.9 0.2 10 2 | cup 250
cranberry juice | 14242 | 54 0 0.1 13.5 0 11.9 2 | cup 253
pomegranate juice | 09442 | 54 0.1 0.3 13.1 0.1 12.7 9 | cup 249
tomato juice | 11540 | 17 0.8 0.3 3.5 0.4 2.6 253 | cup 243
grape juice | 09135 | 60 0.4 0.1 14.8 0.2 14.2 5 | cup 253
cola | 14148 | 42 0 0.3 10.4 0 9.9 3 | cup 246, can 370
ginger ale, ginger beer | 14136 | 34 0 0 8.8 0 8.9 7 | cup 244
tonic water | 14155 | 34 0 0 8.8 0 8.8 12 | cup 244
coconut water | 12119 | 19 0.7 0.2 3.7 1.1 2.6 105 | cup 240
tea, black tea, green tea | 14355 | 1 0 0 0.3 0 0 3
lemonade | 14293 | 40 0.1 0 10.4 0 10 4 | cup 247
lemon lime soda | 14144 | 41 0.1 0 10.4 0 10.4 10 | cup 246
root beer | 14157 | 41 0 0 10.6 0 10.6 13 | cup 246
carrot juice | 11655 | 40 0.9 0.1 9.3 0.8 3.9 66 | cup 236
`
