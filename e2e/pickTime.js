/** Sets the time picker named `label`, in a page or a part of it, to "HH:mm". */
export async function pickTime(scope, label, time) {
  const lists = scope.getByRole("group", { name: label, exact: true }).getByRole("combobox");
  for (const [index, value] of time.split(":").entries()) {
    await lists.nth(index).selectOption({ value });
  }
}
