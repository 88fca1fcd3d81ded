"""One function per construction. See patterns.py for the notation and grammar.py for the order of the modules."""
