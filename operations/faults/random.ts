import { createHash } from 'node:crypto'

/** Random numbers that depend on `name` alone, so that one renter's choices do not change another's. */
export const seededRandom = (name: string) => {
  let drawn = 0
  const fraction = () => createHash('sha256').update(`${name} ${drawn++}`).digest().readUInt32BE() / 2 ** 32
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1))

  return {
    fraction,
    between,
    oneIn: (times: number) => fraction() * times < 1,
    pick: <Item>(items: Item[]) => items[between(0, items.length - 1)],

    /** Draws from a shuffled deck with these copies of each name, so that even a short run meets every name. */
    deck<Name extends string>(copies: Record<Name, number>) {
      let left: Name[] = []
      return () => {
        if (left.length === 0) {
          left = (Object.keys(copies) as Name[]).flatMap((card) => Array<Name>(copies[card]).fill(card))
        }
        return left.splice(between(0, left.length - 1), 1)[0] as Name
      }
    },
  }
}

export type Random = ReturnType<typeof seededRandom>
