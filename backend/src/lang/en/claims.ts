export const refusals = {
  not_in_terms: 'This booking was sold without charges for fuel, cleaning or fines. Only damage can be claimed.',
  over_limit: 'At most %{limit} can still be claimed. %{why}',
}

export const texts = {
  what: { damage: 'damage', fuel: 'fuel', cleaning: 'cleaning', fine: 'a fine' },
  problems: {
    not_returned: 'A claim needs a rental that was driven and has closed.',
    no_renter: 'The renter has deleted their account, so there is nobody to claim from.',
    too_late: 'The time to open this kind of claim ended on %{time}.',
  },
  limits: {
    damage: "A booking's damage claims together cannot pass its plan's deductible.",
    fuel: 'Fuel is limited to the shortfall between check-in and check-out, at the price that was shown.',
    cleaning: 'Cleaning is limited to the fee that was shown.',
    fine: 'Check the amount against the notice. Fines beyond that are collected outside the app.',
  },
  tooMany: 'A booking can have at most %{most} claims.',
  noticeNeeded: 'Attach a photo of the notice of the fine.',
  neverRaised: 'A claim can only be lowered. Enter less than %{amount}.',
  states: {
    open: 'The renter has not disputed this claim, and still has time to answer.',
    disputed: 'This claim is disputed already, and waits for our decision.',
    charging: 'This claim is being charged to the saved card. Look again in a moment.',
    due: 'This claim is now a balance due. Call us if it is wrong.',
    paid: 'This claim is paid. Call us if it is wrong.',
    withdrawn: 'This claim was withdrawn, so nothing is owed.',
  },
  beingPaid: 'A payment of this claim is going through. Try again in a moment.',
  changedMeanwhile:
    'The claim changed while your bank was asked, so this payment was called off. Anything that your bank took is being given back.',
  answerMayBeLost: 'We restored our records from a backup, and may have lost your answer. Our staff will check first.',
  blocksDeletion: 'You have a claim that is not settled. Open it under My rentals first.',

  news: {
    opened: 'A claim of %{amount} for %{what}',
    disputed: 'You disputed the claim for %{what}',
    upheld: 'We upheld the claim of %{amount} for %{what}',
    lowered: 'We lowered the claim for %{what} to %{amount}',
    withdrawn: 'We withdrew the claim for %{what}',
    due: '%{amount} is due for %{what}',
    paid: '%{amount} was paid for %{what}',
  },
  follows: {
    open: 'See our evidence in the app, and pay or dispute it by %{time}. With no answer, we charge your saved card then.',
    openDamage:
      'See our evidence in the app, and pay or dispute it by %{time}. We never charge damage without your approval. With no answer, it becomes a balance due.',
    disputed: 'Nothing is charged until we have decided.',
    charging: 'We are charging it to your saved card.',
    due: 'We could not charge your saved card, so it is a balance due. Pay it in the app to book again.',
    dueDamage: 'It is a balance due, and your card has not been charged. Pay it in the app to book again.',
    paid: 'The claim is settled. Its invoice is with your receipt in the app.',
    withdrawn: 'You owe nothing for it.',
  },
  credited: 'We have issued a credit note for %{amount}. If you had paid it, it is on its way back to your card.',
  ourReason: 'Our reason',
  photo: 'Photo %{number}',
  invoice: {
    damage: 'Damage to the car',
    fuel: 'Missing fuel',
    cleaning: 'Cleaning',
    fine: 'Traffic or parking fine',
    lowered: '%{label}: claim lowered',
    withdrawn: '%{label}: claim withdrawn',
  },
  alerts: {
    disputed: 'A renter disputes a claim of %{amount} for %{what}. Uphold, lower or withdraw it.',
    restored:
      'A claim of %{amount} for %{what} was open at a restore, and was not collected. If the merchant portal shows it as paid, withdraw it. Otherwise ask the renter, and decide it.',
    nearlyEmpty: '%{plate} came back nearly empty, with %{percent}% fuel. Fill it before its next rental.',
  },
}
