import { useEffect } from 'react'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../core/useErrorHandler'

/** For observer components. Returns the ChatSession about `recipe`, or undefined while either of them loads. */
export function useRecipeChat(recipe) {
  const { chatStore } = useStores()
  const handleError = useErrorHandler()
  const chat = chatStore.chatsByRecipeId.get(recipe?.id)
  const isCurrent = Boolean(chat) && chat.variantId === recipe.variant.id

  useEffect(() => {
    if (recipe && !isCurrent) chatStore.openRecipeChat(recipe).catch(handleError)
  }, [chatStore, recipe, isCurrent, handleError])

  return chat
}
