# Phrases that the converter gets wrong, as simplified: traditional. A longer phrase takes precedence.
段干木: 段干木
暅: 暅
