/** JSON that is already written, with the type of what it holds. */
export type JsonText<Value> = string & { readonly holds: Value }

export const toJsonText = <Value extends object>(value: Value) => JSON.stringify(value) as JsonText<Value>

export const fromJsonText = <Value>(text: JsonText<Value>) => JSON.parse(text) as Value

/** One object with the fields of three. Each must have at least one, and none that another has. */
export const merged = <First extends object, Second extends object, Third extends object>(
  first: JsonText<First>,
  second: JsonText<Second>,
  third: JsonText<Third>,
) => `${first.slice(0, -1)},${second.slice(1, -1)},${third.slice(1)}` as JsonText<First & Second & Third>

export const writtenPage = <Item>({ items, next }: { items: JsonText<Item>[]; next: string | null }) =>
  `{"items":[${items.join()}],"next":${JSON.stringify(next)}}` as JsonText<{ items: Item[]; next: string | null }>
