"""The analysis reads and writes English. These modules translate before and after it, without the database."""
