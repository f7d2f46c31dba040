/** A plate without the case, spaces and dashes in which two spellings of it may differ. In SQL: `barePlateSql`. */
export const barePlate = (plate: string) => plate.replace(/[\s-]/g, '').toUpperCase()
