"""Imports every model, so that `Base.metadata` describes the whole schema."""

from jukepin.auth import models as auth
from jukepin.checkins import models as checkins
from jukepin.credits import models as credits
from jukepin.library import models as library
from jukepin.patrons import models as patrons
from jukepin.places import models as places
from jukepin.queue import models as queue
from jukepin.venues import models as venues

__all__ = ["auth", "checkins", "credits", "library", "patrons", "places", "queue", "venues"]
