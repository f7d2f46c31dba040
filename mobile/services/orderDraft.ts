import type { CardForm } from '@rental/contract'
import type { Routes } from '@/config/routes'

interface OrderDraft {
  options?: Pick<Routes['Pay'], 'protectionPlanId' | 'quantities' | 'changing'>
  card?: CardForm
}

// What goes along to another car. It has a typed card, so it lives in memory only, and only while a station is open.
let draft: OrderDraft = {}
let openStations = 0

export const orderDraft = () => draft

export const keepInOrderDraft = (part: OrderDraft) => {
  if (openStations > 0) {
    draft = { ...draft, ...part }
  }
}

/** Answers the function that closes it. The draft is forgotten when the last Station screen has closed it. */
export const openOrderDraft = () => {
  openStations += 1
  return () => {
    openStations -= 1
    if (openStations === 0) {
      draft = {}
    }
  }
}
