export const refusals = {
  duplicate: 'That is already in use.',
  in_use: {
    one: 'This station still has a car. Move or remove it first, or switch the station off.',
    other: 'This station still has %{count} cars. Move or remove them first, or switch the station off.',
  },
}

export const texts = {
  duplicate: {
    plate: 'Another car has this plate.',
    deviceId: 'Another car has this tracker.',
    date: 'This date is already a holiday.',
  },
  unknownStation: 'Choose a station from the list.',
  kmPackNeedsKm: 'Say how many kilometres one pack adds.',
  onlyKmPacksHaveKm: 'Only a km pack adds kilometres. Leave this empty.',
}
