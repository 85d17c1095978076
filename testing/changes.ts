import { changePlan } from "store/changes";

/** Replaces the row with the same id, or adds it. */
export const saveRow = (collection, row) =>
  changePlan(row.systemId, (plan) => {
    const rows = plan[collection];
    const isStored = rows.some(({ id }) => id === row.id);
    return {
      ...plan,
      [collection]: isStored
        ? rows.map((each) => (each.id === row.id ? row : each))
        : [...rows, row],
    };
  });

export const deleteRow = (collection, rowId) => (data) =>
  data[collection].some(({ id }) => id === rowId)
    ? {
        ...data,
        [collection]: data[collection].filter(({ id }) => id !== rowId),
      }
    : data;
