export const refusals = {
  own_overlap:
    'You already have the %{model} from %{start} to %{end}, and can have one car at a time. Change that booking, or choose other times.',
  extend_instead:
    'You already have this car from %{start} to %{end}. Make that booking longer instead, so that you need not hand the car back in between.',
}

export const texts = {}
