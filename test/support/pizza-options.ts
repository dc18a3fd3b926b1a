/** With both extras, the default item at R$ 40,00 costs R$ 51,00. */
export const PIZZA_WITH_EXTRAS = {
  optionGroups: [
    {
      name: 'Extras',
      min: 0,
      max: 2,
      choices: [
        { name: 'Bacon', extraCents: 800 },
        { name: 'Olives', extraCents: 300 },
      ],
    },
  ],
};
