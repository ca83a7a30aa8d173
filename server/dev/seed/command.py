import datetime as dt

import click
from flask.cli import with_appcontext

from dev.seed.history import seed_demo_organisation
from dev.seed.uploads import freeze_clock
from vereda.clock import get_current_time


def parse_timestamp(text: str) -> dt.datetime:
    timestamp = dt.datetime.fromisoformat(text)
    if timestamp.tzinfo is None:
        raise ValueError(f"'{text}' has no UTC offset")
    return timestamp.astimezone(dt.UTC)


@click.command("seed")
@click.option(
    "--now",
    type=parse_timestamp,
    metavar="TIMESTAMP",
    help="Seed as of this ISO 8601 instant, such as 2027-01-11T11:42:00-06:00.",
)
@with_appcontext
def run_seed(now: dt.datetime | None) -> None:
    """Load the demo organisation and fill the missing days of its last five weeks."""
    with freeze_clock(now or get_current_time()):
        shift_count = seed_demo_organisation()
    click.echo(f"The demo organisation is up to date ({shift_count} shifts added).")
