from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("cast", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="castmember",
            name="is_look_reviewed",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="castmember",
            name="retained_appearance",
            field=models.JSONField(default=dict),
        ),
    ]
