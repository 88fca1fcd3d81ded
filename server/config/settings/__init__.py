"""Production settings, read from the environment. docs/deployment.md lists the variables."""

from config.settings.api import *
from config.settings.base import *
from config.settings.models import *
from config.settings.processing import *
from config.settings.queues import *
from config.settings.security import *
