/** Continues a series of lettered groups: "2º ESO B" after "2º ESO A". Empty without a series. */
export function proposeGroupName(previousName: string): string {
  const [, prefix, letter] = /^(.*[\sº°.\d-])([A-Y])$/.exec(previousName) ?? [];
  return prefix && letter ? prefix + String.fromCharCode(letter.charCodeAt(0) + 1) : '';
}
