/** Returns the amount of each item that is left to buy, by name. */
export function getAmountsToBuy({ shoppingStore }) {
  return Object.fromEntries(shoppingStore.list.itemsToBuy.map(item => [item.name, item.amountText]))
}

export function findItem({ shoppingStore }, name, status = 'needed') {
  return shoppingStore.list.items.findLast(item => item.name === name && item.status === status)
}

export function checkItem(stores, name) {
  return stores.shoppingStore.checkItem(findItem(stores, name))
}
