import { BAKERY_FIGURES, BAKING_FIGURES } from './baking'
import { FAT_FIGURES, SAUCE_FIGURES, STOCK_FIGURES } from './condiments'
import { CHEESE_FIGURES, DAIRY_FIGURES } from './dairy'
import { DRINK_FIGURES } from './drinks'
import * as forms from './forms'
import { MEAT_FIGURES, SEAFOOD_FIGURES } from './meats'
import { GRAIN_FIGURES, LEGUME_FIGURES, NUT_FIGURES } from './pantry'
import { FRUIT_FIGURES, VEGETABLE_FIGURES } from './produce'
import { HERB_FIGURES, SPICE_FIGURES } from './seasonings'

/**
 * Weights and nutrients, by the form in which a food is measured. `usual` is what a recipe means by the bare name: raw
 * meat, dry rice, cooked beans.
 *
 * Source: US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. USDA National Nutrient
 * Database for Standard Reference, Release 28 (public domain). A food that it lacks takes the row of its closest
 * equivalent, as pancetta takes that of bacon.
 *
 * A row has four fields, separated by "|":
 * 1. Food ids. With "*", the kinds of that food inherit the row.
 * 2. The NDB number.
 * 3. Per 100 g: kcal; grams of protein, fat, carbohydrate, fibre and sugar; milligrams of sodium. Unreported is 0.
 * 4. Edible grams in a `cup`, in a cup after a preparation (`sliced`), in a medium, `small` or `large` `piece`, and in
 *    a counted unit (`clove`). `refuse` is the percentage of bone or shell. "~" marks a model-estimated typical value,
 *    used where USDA has no such measure or one that recipes do not mean.
 */
export const FIGURE_TABLES_BY_FORM = {
  usual: [
    ...[VEGETABLE_FIGURES, FRUIT_FIGURES, HERB_FIGURES, SPICE_FIGURES, NUT_FIGURES, LEGUME_FIGURES, GRAIN_FIGURES],
    ...[BAKERY_FIGURES, BAKING_FIGURES, FAT_FIGURES, SAUCE_FIGURES, STOCK_FIGURES, DAIRY_FIGURES, CHEESE_FIGURES],
    ...[MEAT_FIGURES, SEAFOOD_FIGURES, DRINK_FIGURES],
  ],
  canned: [forms.CANNED_FIGURES],
  cooked: [forms.COOKED_FIGURES],
  dried: [forms.DRIED_FIGURES],
  fresh: [forms.FRESH_FIGURES],
  ground: [forms.GROUND_FIGURES],
  lean: [forms.LEAN_FIGURES],
  skinless: [forms.SKINLESS_FIGURES],
  sweetened: [forms.SWEETENED_FIGURES],
  unpopped: [forms.UNPOPPED_FIGURES],
}
