from datetime import date

from django.core.management.base import BaseCommand, CommandParser

from attribution.models import InstallCounter

ROW_FORMAT = "{!s:<10}  {:<8}  {:>8}  {}"


class Command(BaseCommand):
    help = "Prints the install count per UTC day, platform and campaign."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--since", type=date.fromisoformat, default=date.min, help="first day, as YYYY-MM-DD"
        )

    def handle(self, *args: str, since: date, **options: object) -> None:
        rows = InstallCounter.objects.filter(day__gte=since).values_list(
            "day", "platform", "install_count", "campaign"
        )
        self.stdout.write(ROW_FORMAT.format("Day", "Platform", "Installs", "Campaign"))
        for row in rows:
            self.stdout.write(ROW_FORMAT.format(*row))
