from django.db import models
from django.utils import timezone

CAMPAIGN_MAX_LENGTH = 200


class Platform(models.TextChoices):
    ANDROID = "android", "Android"
    IOS = "ios", "iOS"


class InstallCounterManager(models.Manager["InstallCounter"]):
    def record_install(self, platform: str, campaign: str) -> None:
        counter, _ = self.get_or_create(
            day=timezone.localdate(), platform=platform, campaign=campaign
        )
        self.filter(pk=counter.pk).update(install_count=models.F("install_count") + 1)


class InstallCounter(models.Model):
    """Installs reported on one UTC day for one platform and campaign."""

    day = models.DateField()
    platform = models.CharField(max_length=10, choices=Platform)
    campaign = models.CharField(max_length=CAMPAIGN_MAX_LENGTH)
    install_count = models.PositiveIntegerField(default=0)

    objects = InstallCounterManager()

    class Meta:
        ordering = ["day", "platform", "campaign"]
        constraints = [
            models.UniqueConstraint(
                fields=["day", "platform", "campaign"], name="unique_install_counter"
            )
        ]

    def __str__(self) -> str:
        return f"{self.day} {self.platform} {self.campaign}: {self.install_count}"
