# Characters that no bundled font has. They render in the system font.
[]
