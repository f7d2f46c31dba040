import type { NextAction } from '@rental/rules'

const START = { screen: 'CheckIn', label: 'start', icon: 'photo-camera' } as const
const UNLOCK = { screen: 'Unlock', label: 'unlock', icon: 'lock-open' } as const

/** Where each action is done. One that waits has the button of what it waits for. */
export const STEP_BUTTONS = {
  wait_for_check_in: START,
  wait_for_car: START,
  start_check_in: START,
  missed: START,
  finish_check_in: { ...START, label: 'continue' },
  choose_car: { screen: 'AnotherCar', label: 'chooseCar', icon: 'swap-horiz' },
  approve_deposit: { screen: 'ApproveDeposit', label: 'approveDeposit', icon: 'credit-card' },
  wait_for_deposit: UNLOCK,
  unlock: UNLOCK,
  drive: { screen: 'Drive', label: 'drive', icon: 'directions-car' },
  show_pick_up: { screen: 'Drive', label: 'haveTheCar', icon: 'directions-car' },
  check_out: { screen: 'CheckOut', label: 'checkOut', icon: 'photo-camera' },
  lock: { screen: 'CheckOut', label: 'checkOut', icon: 'lock' },
  wait_for_staff: { screen: 'CheckOut', label: 'returned', icon: 'schedule' },
  see_receipt: { screen: 'Receipt', label: 'receipt', icon: 'receipt-long' },
} as const satisfies Record<NextAction, object>
