import { createHash } from 'node:crypto'

/** A stream of choices that depends on its name alone, so that what one renter does shifts nobody else's. */
export const chanceOf = (name: string) => {
  let drawn = 0
  const share = () => createHash('sha256').update(`${name} ${drawn++}`).digest().readUInt32BE() / 2 ** 32
  const between = (least: number, most: number) => least + Math.floor(share() * (most - least + 1))

  return {
    share,
    between,
    oneIn: (times: number) => share() * times < 1,
    pick: <Item>(items: Item[]) => items[between(0, items.length - 1)],

    /** Deals each name as many times as given, in shuffled order, and then starts again. So even a short run meets them all. */
    deck<Name extends string>(copies: Record<Name, number>) {
      let left: Name[] = []
      return () => {
        left =
          left.length > 0
            ? left
            : (Object.keys(copies) as Name[]).flatMap((card) => Array<Name>(copies[card]).fill(card))
        return left.splice(between(0, left.length - 1), 1)[0] as Name
      }
    },
  }
}

export type Chance = ReturnType<typeof chanceOf>
