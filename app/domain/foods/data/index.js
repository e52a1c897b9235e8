import { ASIAN_SAUCES } from './asianSauces'
import { BAKING_SUPPLIES, SWEETENERS } from './baking'
import { BREADS, PASTRIES, SNACKS } from './breads'
import { CHEESES } from './cheeses'
import { DAIRY, EGGS, PLANT_DAIRY } from './dairy'
import { DISHES } from './dishes'
import { BEERS, BEVERAGES, LIQUEURS, SPIRITS, WATERS, WINES } from './drinks'
import { DRIED_FRUITS, FRUITS } from './fruits'
import { FLOURS, GRAINS } from './grains'
import { HERBS } from './herbs'
import { LEGUMES, PLANT_PROTEINS } from './legumes'
import { BEEF, GAME, LAMB, MEATS, PORK, POULTRY } from './meats'
import { NUTS, SEEDS } from './nutsAndSeeds'
import { OILS, VINEGARS } from './oilsAndVinegars'
import { PASTAS } from './pastas'
import { SAUCES } from './sauces'
import { FISH, SHELLFISH } from './seafood'
import { SPICES } from './spices'
import { PICKLES, SPREADS } from './spreadsAndPickles'
import { STOCKS } from './stocks'
import { CANDIES, DESSERTS } from './sweets'
import { MUSHROOMS, SEAWEEDS, VEGETABLES } from './vegetables'

/** @type {Record<string, import('../buildLexicon').FoodEntry[]>} */
export const ENTRIES_BY_FAMILY = {
  vegetable: VEGETABLES,
  mushroom: MUSHROOMS,
  seaweed: SEAWEEDS,
  fruit: FRUITS,
  dried_fruit: DRIED_FRUITS,
  herb: HERBS,
  spice: SPICES,
  nut: NUTS,
  seed: SEEDS,
  legume: LEGUMES,
  plant_protein: PLANT_PROTEINS,
  plant_dairy: PLANT_DAIRY,
  grain: GRAINS,
  flour: FLOURS,
  pasta: PASTAS,
  bread: BREADS,
  pastry: PASTRIES,
  snack: SNACKS,
  dessert: DESSERTS,
  candy: CANDIES,
  sweetener: SWEETENERS,
  baking: BAKING_SUPPLIES,
  oil: OILS,
  vinegar: VINEGARS,
  sauce: [...SAUCES, ...ASIAN_SAUCES],
  spread: SPREADS,
  pickle: PICKLES,
  stock: STOCKS,
  dish: DISHES,
  dairy: DAIRY,
  cheese: CHEESES,
  egg: EGGS,
  meat: MEATS,
  beef: BEEF,
  pork: PORK,
  lamb: LAMB,
  poultry: POULTRY,
  game: GAME,
  fish: FISH,
  shellfish: SHELLFISH,
  spirit: SPIRITS,
  liqueur: LIQUEURS,
  wine: WINES,
  beer: BEERS,
  beverage: BEVERAGES,
  water: WATERS,
}
