import { barePlate } from '@rental/rules'
import { sql } from 'drizzle-orm'
import { bookings } from '../models/bookings'
import { barePlateSql, cars } from '../models/cars'

// A closed booking keeps the plate and model that its car had, and an open one follows the car.

/** For a query of bookings that is joined to their cars. */
export const bookingCarFields = {
  plate: sql<string>`coalesce(${bookings}.car_plate, ${cars}.plate)`,
  model: sql<string>`coalesce(${bookings}.car_model, ${cars}.model)`,
}

/** What an update sets as the booking closes. */
export const keptCarFields = {
  carPlate: sql`(select plate from ${cars} where id = ${bookings}.car_id)`,
  carModel: sql`(select model from ${cars} where id = ${bookings}.car_id)`,
}

const everyPlate = sql`array_to_string(${cars}.former_plates || ${cars}.plate, chr(10))`

/** Whether the text is part of a car's plate, or of one that it had. It narrows a search before any booking is read. */
export const carHasHadPlate = (text: string) => sql`strpos(${barePlateSql(everyPlate)}, ${barePlate(text)}) > 0`
