"""Converts between the types of the analysis and the rows of a brief."""
