# Corrections to hanzi-writer-data, by the mainland standard.

# For each character, the package's stroke numbers (from 1) in the correct order.
strokeOrders:
  盖: [1, 2, 3, 4, 6, 5, 7, 8, 9, 10, 11]
  翰: [1, 2, 3, 4, 5, 6, 7, 8, 12, 15, 11, 9, 10, 14, 16, 13]
  芈: [2, 1, 3, 4, 5, 6, 7]
  冉: [1, 2, 4, 3, 5]
  蒯: [3, 1, 2, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]
  夔: [1, 2, 3, 8, 9, 10, 11, 12, 13, 4, 5, 6, 7, 14, 15, 16, 17, 18, 19, 20, 21]

# Stroke counts of the characters that the package lacks.
strokeCounts:
  鄔: 12
  酈: 21
  厙: 9
  閆: 11
  緱: 15
  鄺: 16
  萇: 11
  鐔: 20
  惲: 12
  鐸: 21
  鄶: 15
  媯: 12
  潁: 15
