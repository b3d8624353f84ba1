type Spacing = (digits: string) => string;

/** Spaces what is typed or pasted at the end, and leaves any other edit alone. */
function whileAppending(
  space: Spacing,
): (before: string, typed: string) => string {
  return (before, typed) =>
    typed.startsWith(before) && /^[\d ]*$/.test(typed)
      ? space(typed.replace(/ /g, ''))
      : typed;
}

export const spaceCardNumber = whileAppending(digits =>
  digits.replace(/(\d{4})(?=\d)/g, '$1 '),
);

/** The numeric keypad has no slash. */
export const spaceExpiry = whileAppending(digits =>
  digits.replace(/^(0\d|1[0-2]|[2-9])(?=\d)/, '$1/'),
);
