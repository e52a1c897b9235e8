import { BAKES } from './bakes'
import { DRINKS } from './drinks'
import { MAINS } from './mains'
import { MULTI_PART_DISHES } from './multiPartDishes'

/** @type {import('../../app/domain/recipe/types').RecipeText[]} */
export const SAMPLE_RECIPES = [...MAINS, ...MULTI_PART_DISHES, ...BAKES, ...DRINKS]
